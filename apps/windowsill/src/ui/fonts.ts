import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import { FontDisplay, useFonts } from "expo-font";
import { Platform } from "react-native";

const fonts = {
  Figtree_400Regular: { uri: Figtree_400Regular, display: FontDisplay.SWAP },
  Figtree_600SemiBold: { uri: Figtree_600SemiBold, display: FontDisplay.SWAP },
  Fraunces_600SemiBold: { uri: Fraunces_600SemiBold, display: FontDisplay.SWAP },
};

/** Whether text can be drawn. A browser starts with a fallback face; a phone has to wait. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(fonts);
  return Platform.OS === "web" || loaded || error !== null;
}
