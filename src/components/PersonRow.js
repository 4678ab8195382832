import { useNavigation } from "@react-navigation/native";
import Avatar from "./Avatar";
import ListRow from "./ListRow";

/** A row that opens the Contact of `employee`. */
const PersonRow = ({ employee: { employeeId, fullName, position }, ...rowProps }) => {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={fullName} />}
      title={fullName}
      subtitle={position}
      onPress={() => navigation.navigate("Contact", { employeeId })}
      {...rowProps}
    />
  );
};

export default PersonRow;
