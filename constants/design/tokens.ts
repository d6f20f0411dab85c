import type { TextStyle } from "react-native";

/** Colors that are the same in both schemes. */
const FIXED_COLORS = {
  primary: "#2563EB",
  destructive: "#DC2626",
  onPrimary: "#FFFFFF",
  progress: "#10B981",
  high: "#EF4444",
  medium: "#F59E0B",
  low: "#94A3B8",
  onToast: "#F8FAFC",
  toastAction: "#93C5FD",
  toastError: "#FCA5A5",
  transparent: "transparent",
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: "#F8FAFC",
  card: "#FFFFFF",
  muted: "#F1F5F9",
  border: "#E2E8F0",
  outline: "#8492A6",
  text: "#0F172A",
  secondary: "#475569",
  hint: "#64748B",
  accent: "#2563EB",
  accentTint: "#EFF6FF",
  danger: "#B91C1C",
  dangerTint: "#FEE2E2",
  dangerBorder: "#FBC4C4",
  urgent: "#C2410C",
  urgentTint: "#FFEDD5",
  urgentBorder: "#FDD5B5",
  done: "#047857",
  doneTint: "#D1FAE5",
  work: "#2563EB",
  study: "#7C3AED",
  life: "#0F766E",
  accentBorder: "#A9C4F8",
  accentOverlay: "rgba(37, 99, 235, 0.07)",
  subtaskEdge: "#B4BECC",
  labelBackdrop: "rgba(248, 250, 252, 0.85)",
  toast: "#0F172A",
  scrim: "rgba(15, 23, 42, 0.45)",
  shadow: "rgba(15, 23, 42, 0.06)",
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorScheme = "light" | "dark";

const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: "#0B0F17",
  card: "#131B2E",
  muted: "#1E293B",
  border: "#273349",
  outline: "#64748B",
  text: "#F8FAFC",
  secondary: "#B4C0D0",
  hint: "#94A3B8",
  accent: "#60A5FA",
  accentTint: "#172B58",
  danger: "#FCA5A5",
  dangerTint: "#432433",
  dangerBorder: "#6B2B36",
  urgent: "#FDBA74",
  urgentTint: "#452E29",
  urgentBorder: "#633A26",
  done: "#6EE7B7",
  doneTint: "#123E40",
  work: "#60A5FA",
  study: "#A78BFA",
  life: "#2DD4BF",
  accentBorder: "#2C4A86",
  accentOverlay: "rgba(37, 99, 235, 0.28)",
  subtaskEdge: "#475569",
  labelBackdrop: "rgba(11, 15, 23, 0.85)",
  toast: "#334155",
  scrim: "rgba(0, 0, 0, 0.65)",
  shadow: "rgba(0, 0, 0, 0.3)",
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Pairs of a text color and the tint that it sits on. */
export const TONES = {
  neutral: { color: "secondary", tint: "muted" },
  accent: { color: "accent", tint: "accentTint" },
  danger: { color: "danger", tint: "dangerTint" },
  urgent: { color: "urgent", tint: "urgentTint" },
  done: { color: "done", tint: "doneTint" },
} as const satisfies Record<string, { color: ColorName; tint: ColorName }>;

export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { badge: 6, control: 12, card: 14, sheet: 20, pill: 999 } as const;
export const SCREEN_MARGIN = SPACING.lg;
export const MAX_CONTENT_WIDTH = 680;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 54;
export const TRANSITION_DURATION_MS = 200;

/** Inter has no Chinese glyphs, so the system font draws those at the same weight. */
export const FONT_FAMILY = "Inter";

/** Module paths of the bundled font files, by weight. */
export const FONT_FILES = {
  400: "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf",
  600: "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
  700: "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf",
  800: "@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf",
};

export const TEXT_STYLES = {
  display: { fontSize: 30, lineHeight: 38, fontWeight: "800", letterSpacing: -0.6 },
  pageTitle: { fontSize: 24, lineHeight: 30, fontWeight: "800", letterSpacing: -0.4 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: "700", letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 22, fontWeight: "400" },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  sectionTitle: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: "700",
    letterSpacing: 0.4,
    textTransform: "uppercase",
  },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  timer: { fontSize: 56, lineHeight: 64, fontWeight: "700", fontVariant: ["tabular-nums"] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
