import { FONTS } from "./tokens";

const FONT_FILES = {
  [FONTS.regular]: require("../../assets/fonts/BeVietnamPro-Regular.ttf"),
  [FONTS.medium]: require("../../assets/fonts/BeVietnamPro-Medium.ttf"),
  [FONTS.semibold]: require("../../assets/fonts/BeVietnamPro-SemiBold.ttf"),
  [FONTS.bold]: require("../../assets/fonts/BeVietnamPro-Bold.ttf"),
};

export default FONT_FILES;
