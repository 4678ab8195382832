import { Children, Fragment } from "react";
import { View } from "react-native";
import { createThemedStyles, RADII, SPACING } from "../theme";
import Divider from "./Divider";

/** With `hasRows`, its children are rows with dividers between them. */
const Card = ({ hasRows = false, children, style }) => {
  const styles = useStyles();
  if (!hasRows) return <View style={[styles.card, styles.padded, style]}>{children}</View>;
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
};

export default Card;

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: SPACING.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  padded: { paddingVertical: SPACING.card, gap: SPACING.gap },
}));
