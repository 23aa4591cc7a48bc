import type { Alert } from "@windowsill/shared/alerts";

const SHOWN_MS = 4000;

const look = `
  position: fixed; z-index: 10000; top: 8px; left: 8px; right: 8px; max-width: 360px;
  box-sizing: border-box; margin: auto; padding: 11px 16px; display: grid; pointer-events: none;
  border-radius: 18px; background: #38363d; color: white; box-shadow: 0 8px 24px #0004;
  font: 14px/19px system-ui, sans-serif; overflow-wrap: anywhere;`;

let shown: HTMLElement | undefined;

/** Looks like a phone's notification, and lets taps through to the app beneath. */
export function showToast({ title, body }: Alert): void {
  const toast = document.createElement("div");
  toast.role = "status";
  toast.ariaLabel = "Notification";
  toast.style.cssText = look;
  toast.append(Object.assign(document.createElement("strong"), { textContent: title }), body);
  shown?.remove();
  shown = document.body.appendChild(toast);
  setTimeout(() => toast.remove(), SHOWN_MS);
}
