import axios from "axios";

export const api = axios.create({ baseURL: URLS.api });

export async function readClock(): Promise<Date> {
  const { data } = await api.get<{ now: string }>("/dev/clock");
  return new Date(data.now);
}

export async function moveClock(step: (now: Date) => Date): Promise<void> {
  await api.put("/dev/clock", { now: step(await readClock()) });
}

export async function readMail(): Promise<{ to: string; subject: string; text: string }[]> {
  return (await api.get("/dev/mail")).data.messages;
}
