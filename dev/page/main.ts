import { isAxiosError } from "axios";
import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { moveClock, readClock, readMail } from "./api";
import { aYearTogether, justPaired, strangers } from "./logins";
import { hasBeenUsed, openPhones } from "./phones";

const REFRESH_MS = 1500;
const MAIL_SHOWN = 4;
const NO_ANSWER = "The API isn’t answering. Is “npm run dev” still running?";

const clockFormat = new Intl.DateTimeFormat("en-GB", { dateStyle: "full", timeStyle: "short" });

function part(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`The page has no #${id}`);
  return element;
}

function element(tag: string, ...children: (string | Node)[]): HTMLElement {
  const made = document.createElement(tag);
  made.append(...children);
  return made;
}

function say(words: string): void {
  part("status").textContent = words;
}

function sayWhatFailed(error: unknown): void {
  say(isAxiosError(error) ? (error.response?.data.message ?? NO_ANSWER) : String(error));
}

async function refresh(): Promise<void> {
  const [now, mail] = await Promise.all([readClock(), readMail()]);
  if (part("status").textContent === NO_ANSWER) say("");
  part("clock").textContent = clockFormat.format(now);
  const letters = mail
    .slice(0, MAIL_SHOWN)
    .map(({ to, subject, text }) =>
      element("li", element("small", `To ${to}`), element("strong", subject), element("p", text)),
    );
  // Drawing the same mail again would drop a code that is being selected.
  if (letters.map((letter) => letter.textContent).join("") === part("mailbox").textContent) return;
  part("mailbox").replaceChildren(...letters);
}

function onPress(id: string, work: () => Promise<void> | void, meanwhile = ""): void {
  part(id).addEventListener("click", async () => {
    if (part("controls").ariaBusy) return;
    part("controls").ariaBusy = "true";
    say(meanwhile);
    try {
      await work();
      await refresh();
      say("");
    } catch (error) {
      sayWhatFailed(error);
    }
    part("controls").ariaBusy = null;
  });
}

onPress("paired", async () => openPhones(await justPaired()));
onPress("year", async () => openPhones(await aYearTogether()), "Living through a year…");
onPress("strangers", async () => openPhones(await strangers()));
onPress("signed-out", () => openPhones([]));
onPress("next-day", () => moveClock((now) => addDays(now, 1)));
onPress("next-hour", () => moveClock((now) => addHours(now, 1)));

if (hasBeenUsed()) openPhones();
else part("paired").click();

refresh().catch(sayWhatFailed);
setInterval(() => refresh().catch(sayWhatFailed), REFRESH_MS);
