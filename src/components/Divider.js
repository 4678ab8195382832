import { View } from "react-native";
import { useColors } from "../theme";

const Divider = () => <View style={{ height: 1, backgroundColor: useColors().border }} />;

export default Divider;
