import { useState } from "react";
import { TextInput, View } from "react-native";
import { createThemedStyles, FONTS, SPACING, TEXT_STYLES, useColors } from "../theme";
import AppText from "./AppText";
import Field, { useFieldStyles } from "./Field";

/** Inside a Sheet, `Input` must be the sheet's own text input, which follows the keyboard. */
const TextField = ({ label, hint, error, Input = TextInput, ...inputProps }) => {
  const colors = useColors();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[fieldStyles.box, isFocused && fieldStyles.focusedBox]}>
        <Input
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {inputProps.multiline && (
          <AppText variant="caption" style={styles.counter}>
            {inputProps.value.length}/{inputProps.maxLength}
          </AppText>
        )}
      </View>
    </Field>
  );
};

export default TextField;

const useStyles = createThemedStyles((colors) => ({
  input: {
    paddingHorizontal: 0,
    paddingVertical: 13,
    color: colors.text,
    fontFamily: FONTS.medium,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  counter: { marginTop: -8, marginBottom: SPACING.gap, textAlign: "right" },
}));
