const createTone = (background, foreground) => ({ background, foreground });

const SHARED_COLORS = {
  onGradient: "#FFFFFF",
  gradientControl: "rgba(255, 255, 255, 0.16)",
  switchThumb: "#FFFFFF",
  shadow: "0 1px 4px rgba(28, 25, 23, 0.14)",
  ring: { taken: "#A8A29E", scheduled: "#16A34A", pending: "#F5B91E", available: "#EA6A2B" },
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: "#F6F4F2",
  surface: "#FFFFFF",
  surfaceVariant: "#F0EDEA",
  border: "#E7E3DF",
  text: "#1C1917",
  textSecondary: "#6B645E",
  primary: "#C2410C",
  onPrimary: "#FFFFFF",
  gradient: ["#A8330A", "#CC460E"],
  tones: {
    brand: createTone("#FFEDE0", "#9A3412"),
    success: createTone("#DCFCE7", "#166534"),
    warning: createTone("#FEF3C7", "#92400E"),
    danger: createTone("#FEE2E2", "#B91C1C"),
    info: createTone("#DBEAFE", "#1D4ED8"),
    neutral: createTone("#EDEAE7", "#57534E"),
    violet: createTone("#EDE9FE", "#6D28D9"),
    teal: createTone("#CCFBF1", "#0F766E"),
  },
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: "#141211",
  surface: "#211E1C",
  surfaceVariant: "#2C2826",
  border: "#35302D",
  text: "#F7F4F2",
  textSecondary: "#B0A8A2",
  primary: "#FF9560",
  onPrimary: "#2A1104",
  gradient: ["#5A1E08", "#94340C"],
  tones: {
    brand: createTone("#43230F", "#FFBE99"),
    success: createTone("#14361F", "#86EFAC"),
    warning: createTone("#3F2E0A", "#FCD34D"),
    danger: createTone("#451717", "#FCA5A5"),
    info: createTone("#172B4D", "#93C5FD"),
    neutral: createTone("#35302D", "#D6D3D1"),
    violet: createTone("#2E2150", "#C4B5FD"),
    teal: createTone("#10352F", "#5EEAD4"),
  },
};

export const FONTS = {
  regular: "BeVietnamPro-Regular",
  medium: "BeVietnamPro-Medium",
  semibold: "BeVietnamPro-SemiBold",
  bold: "BeVietnamPro-Bold",
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 32 },
  subtitle: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
};

export const SPACING = { gutter: 16, gap: 12, card: 14 };
export const RADII = { field: 12, card: 16, sheet: 24, header: 28, pill: 999 };
export const SIZES = { icon: 20, tile: 40, touchTarget: 44, field: 48, button: 52 };
