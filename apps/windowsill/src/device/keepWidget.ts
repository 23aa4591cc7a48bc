import { widgetApi } from "@windowsill/shared/widget";
import type { Client } from "../api/client";
import { createTurns } from "../lib/inTurn";
import type { WidgetHost } from "../ports/widget";

type WidgetKeeper = { refresh: () => Promise<void>; stop: () => void };

/** Each `refresh` reloads the widget, after getting it a token if it has none of this owner's. */
export function keepWidget(widget: WidgetHost, client: Client, owner: string): WidgetKeeper {
  // A new token replaces the last, so two must never be on their way at once.
  const inTurn = createTurns();
  let stopped = false;

  async function link(): Promise<void> {
    if ((await widget.owner()) === owner || stopped) return;
    await widget.unlink();
    const { token } = await client.call(widgetApi.issueToken);
    if (!stopped) await widget.link({ owner, token });
  }

  return {
    refresh: () => inTurn(link).then(() => widget.reload()),
    stop() {
      stopped = true;
    },
  };
}
