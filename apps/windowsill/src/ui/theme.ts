import { Platform, type TextStyle, useColorScheme } from "react-native";

export const lightColors = {
  paper: "#FBF6EE",
  card: "#FFFFFF",
  line: "#EBE1D3",
  /** The outline of a control, at 3:1 against paper and card. */
  edge: "#978979",
  ink: "#2B2420",
  softInk: "#6B5F56",
  wax: "#B23F33",
  waxTint: "#FBE9E3",
  onWax: "#FFFFFF",
  dusk: "#4B5596",
  duskTint: "#E8EAF8",
  leaf: "#3A6B47",
  leafTint: "#E5F0E1",
  scrim: "rgba(43, 36, 32, 0.45)",
};

export type Color = keyof typeof lightColors;

/** You are wax, your partner is dusk, and what you share is leaf. */
export type Tone = "wax" | "dusk" | "leaf";

type Theme = { scheme: "light" | "dark"; colors: Record<Color, string>; shadow: string };

const light: Theme = {
  scheme: "light",
  colors: lightColors,
  shadow: "0 10px 28px rgba(96, 66, 36, 0.15)",
};

const dark: Theme = {
  scheme: "dark",
  colors: {
    paper: "#1B1820",
    card: "#27232E",
    line: "#38323F",
    edge: "#7C7385",
    ink: "#F4EDE4",
    softInk: "#B5AAA6",
    wax: "#F0907F",
    waxTint: "#3E2A2C",
    onWax: "#2B1512",
    dusk: "#B0B8F2",
    duskTint: "#2C2E48",
    leaf: "#9CCB9F",
    leafTint: "#25342B",
    scrim: "rgba(5, 4, 8, 0.7)",
  },
  shadow: "0 10px 28px rgba(0, 0, 0, 0.45)",
};

export function useTheme(): Theme {
  return useColorScheme() === "dark" ? dark : light;
}

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 10, md: 16, lg: 22, xl: 28, pill: 999 } as const;

export const layout = { gutter: 20, column: 480, target: 44, control: 52 } as const;

function family(name: string, fallback: string): TextStyle {
  return { fontFamily: Platform.OS === "web" ? `${name}, ${fallback}` : name };
}

const serif = family("Fraunces_600SemiBold", "Georgia, serif");
const regular = family("Figtree_400Regular", "system-ui, sans-serif");
const semiBold = family("Figtree_600SemiBold", "system-ui, sans-serif");

export const typeScale = {
  display: { ...serif, fontSize: 32, lineHeight: 39 },
  title: { ...serif, fontSize: 28, lineHeight: 35 },
  headline: { ...serif, fontSize: 24, lineHeight: 30 },
  heading: { ...serif, fontSize: 20, lineHeight: 26 },
  body: { ...regular, fontSize: 16, lineHeight: 23 },
  strong: { ...semiBold, fontSize: 16, lineHeight: 22 },
  caption: { ...regular, fontSize: 14, lineHeight: 20 },
  label: { ...semiBold, fontSize: 14, lineHeight: 20 },
  small: { ...semiBold, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    ...semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;
