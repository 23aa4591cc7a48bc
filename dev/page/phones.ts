import type { Login } from "./logins";

const LAST_LOGINS = "windowsill.dev.logins";

export function hasBeenUsed(): boolean {
  return localStorage.getItem(LAST_LOGINS) !== null;
}

/** Opens the app on both phones: as they were left, or wiped and given these logins. */
export function openPhones(logins?: Login[]): void {
  if (logins) localStorage.setItem(LAST_LOGINS, logins.map(({ email }) => email).join());
  const emails = localStorage.getItem(LAST_LOGINS)?.split(",") ?? [];
  const captions = document.querySelectorAll("figcaption");

  document.querySelectorAll("iframe").forEach((phone, seat) => {
    const given = new URLSearchParams({ apiUrl: URLS.api });
    if (logins) given.set("token", logins[seat]?.token ?? "");
    const caption = emails[seat] ? `Test login: ${emails[seat]}` : "";
    captions[seat]?.replaceChildren("Building the app. The first time takes a moment…");
    phone.onload = () => captions[seat]?.replaceChildren(caption);
    phone.src = `${URLS.phones[seat]}/hand-over.html#${given}`;
  });
}
