import { createURL } from "expo-linking";

export function inviteMessage(code: string): string {
  return `I’ve made us a small place on Windowsill. Join me with the code ${code}, or open ${createURL(`join/${code}`)}`;
}

/** Chat apps copy a message whole, so that is often what gets pasted. */
export function codeIn(text: string): string {
  return /\bjoin\/([a-z0-9]{6})\b/i.exec(text)?.[1] ?? text;
}
