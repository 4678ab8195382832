import { useWindowDimensions } from "react-native";

const MIN_SCALED_WIDTH = 280;

/** Whether the system's text size leaves too little width for content side by side. */
const useHasLargeText = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
};

export default useHasLargeText;
