import type { ReactElement } from "react";
import {
  FlexWidget,
  type HexColor,
  ImageWidget,
  SvgWidget,
  TextWidget,
  type WidgetInfo,
} from "react-native-android-widget";
import { type Color, lightColors, radius, space } from "../../ui/theme";
import type { Face } from "./face";

// Light in dark mode too, since the inks are dark.
const { paper, softInk, wax } = lightColors as Record<Color, HexColor>;
const CAPTION_HEIGHT = 28;

const heart = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
  <path d="M24.5 42C13 34 4.5 27 4.5 17.5C4.5 7 19 3.5 23.5 15C28 2.5 43.5 5.5 43.5 16.5C43.5 26 34 33 24.5 42Z"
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
