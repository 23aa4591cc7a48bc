import { useWindowDimensions } from "react-native";

const ROOMY_HEIGHT = 700;

export function useShortScreen(): boolean {
  return useWindowDimensions().height < ROOMY_HEIGHT;
}
