import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, RADII, SPACING } from "../theme";
import AppText from "./AppText";

const Backdrop = (backdropProps) => {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.close")}
      accessibilityHint={t("common.closeSheetHint")}
    />
  );
};

// The library's own background and handle announce themselves in English.
const Background = ({ style }) => <View style={[style, useStyles().background]} />;

const Handle = () => <View style={useStyles().handle} />;

/** A bottom sheet that is open while it is mounted. `onClose` reports the user's dismissal. */
const Sheet = ({ title, body, onClose, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current.present();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      modalRef.current.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // The library also reports the closing animation that follows an unmount.
  const handleDismiss = () => modalRef.current && onClose();

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View role="dialog" aria-modal style={styles.content}>
          <AppText role="heading" variant="subtitle" isCentered>
            {title}
          </AppText>
          {body && (
            <AppText isSecondary isCentered style={styles.body}>
              {body}
            </AppText>
          )}
          {children}
        </View>
        <View style={{ height: Math.max(insets.bottom, SPACING.gutter) }} />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

export default Sheet;

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: "center",
    marginVertical: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  content: { gap: 10, paddingHorizontal: SPACING.gutter, paddingTop: 8 },
  body: { marginBottom: 8 },
}));
