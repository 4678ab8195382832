import Field, { useFieldStyles } from "./Field";
import Select from "./Select";

const SelectField = ({ hint, ...selectProps }) => {
  const styles = useFieldStyles();
  return (
    <Field label={selectProps.label} hint={hint}>
      <Select style={styles.box} {...selectProps} />
    </Field>
  );
};

export default SelectField;
