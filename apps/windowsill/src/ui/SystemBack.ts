import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Takes Android's back button and gesture while its screen is in front. */
export function SystemBack({ onPress }: { onPress: () => void }): null {
  const focused = useIsFocused();
  const press = useEffectEvent(onPress);

  useEffect(() => {
    if (!focused) return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      press();
      return true;
    });
    return () => listener.remove();
  }, [focused]);

  return null;
}
