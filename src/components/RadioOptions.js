import Touchable from "./Touchable";

/** The buttons of a radio group. `options` are { value, label }. */
const RadioOptions = ({ options, value, renderOption, optionStyle, onChange }) =>
  options.map((option) => (
    <Touchable
      key={option.value}
      role="radio"
      aria-checked={option.value === value}
      onPress={() => onChange(option.value)}
      style={optionStyle}
    >
      {renderOption(option.label, option.value === value)}
    </Touchable>
  ));

export default RadioOptions;
