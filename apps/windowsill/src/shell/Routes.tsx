import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactElement } from "react";
import { useHeldInvite } from "../screens/arrival/heldInvite";
import type { Owner } from "../state/owner";
import { useTheme } from "../ui/theme";
import { useReducedMotion } from "../ui/useReducedMotion";

const whileUnpaired = ["pairing/index", "pairing/start", "pairing/join"];
const whilePaired = ["draw", "nudge", "widget", "notes/new"];
// An old keepsake is read while unpaired too. The tabs are here so that "/" always leads somewhere.
const whileSignedIn = [
  "(tabs)",
  "ritual/[id]",
  "reveal/[id]",
  "rituals",
  "doodles",
  "notes/index",
  "notes/[id]",
  "moments/index",
  "moments/[id]",
  "memories",
  "world/[id]",
  "account",
  "unsent",
];

function screens(names: string[]): ReactElement[] {
  return names.map((name) => <Stack.Screen key={name} name={name} />);
}

/** Someone on a route that is closed to them lands on the first that is open. */
export function Routes({ owner }: { owner: Owner | undefined }): ReactElement {
  const { colors } = useTheme();
  const reducedMotion = useReducedMotion();
  useHeldInvite(owner !== undefined);
  // On a phone this also shows between screens as they slide, where no screen's own colour reaches.
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.paper } };
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false, animation: reducedMotion ? "fade" : "default" }}>
        <Stack.Protected guard={!owner}>{screens(["sign-in"])}</Stack.Protected>
        <Stack.Protected guard={owner?.coupleId === null}>{screens(whileUnpaired)}</Stack.Protected>
        <Stack.Protected guard={Boolean(owner)}>{screens(whileSignedIn)}</Stack.Protected>
        <Stack.Protected guard={Boolean(owner?.coupleId)}>{screens(whilePaired)}</Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
