import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, SPACING } from "../theme";
import Screen from "./Screen";

/** A screen whose gradient `header` scrolls with its content. */
const GradientScreen = ({ header, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <Screen statusBarStyle="light">
      <ScrollView
        bounces={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={styles.content}
      >
        {header}
        <View style={styles.body}>{children}</View>
      </ScrollView>
      {isScrolled && <View style={[styles.statusBarBackdrop, { height: insets.top }]} />}
    </Screen>
  );
};

export default GradientScreen;

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1 },
  body: { flexGrow: 1, gap: SPACING.gap, padding: SPACING.gutter },
  statusBarBackdrop: { position: "absolute", width: "100%", backgroundColor: colors.gradient[0] },
}));
