import type { ReactElement } from "react";
import {
  FlexWidget,
  type HexColor,
  ImageWidget,
  SvgWidget,
  TextWidget,
  type WidgetInfo,
} from "react-native-android-widget";
import { HEART_OUTLINE } from "../../ui/drawings/Heart";
import { type Color, lightColors, radius, space } from "../../ui/theme";
import type { Face } from "./face";

// Light in dark mode too, since the inks are dark.
const { paper, softInk, wax } = lightColors as Record<Color, HexColor>;
const CAPTION_HEIGHT = 28;

const heart = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
  <path d="${HEART_OUTLINE}"
    fill="${wax}" fill-opacity="0.16" stroke="${wax}" stroke-width="2.6" stroke-linejoin="round" />
</svg>`;

export function drawFace(face: Face | null, { width, height }: WidgetInfo): ReactElement {
  const caption = face?.caption ?? "Windowsill";
  const side = Math.max(40, Math.min(width, height - CAPTION_HEIGHT) - 2 * space.sm);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: "windowsill://draw" }}
      accessibilityLabel={face?.doodle ? `Doodle. ${caption}` : caption}
      style={{
        width: "match_parent",
        height: "match_parent",
        alignItems: "center",
        justifyContent: "center",
        padding: space.sm,
        borderRadius: radius.lg,
        backgroundColor: paper,
      }}
    >
      {face?.doodle ? (
        <ImageWidget
          image={`data:image/png;base64,${face.doodle.base64}`}
          imageWidth={side}
          imageHeight={side}
        />
      ) : (
        <SvgWidget svg={heart} style={{ width: 56, height: 56 }} />
      )}
      <TextWidget
        text={caption}
        maxLines={1}
        truncate="END"
        style={{ color: softInk, fontSize: 13, fontWeight: "600" }}
      />
    </FlexWidget>
  );
}
