import { api } from "./api";

export interface Login {
  email: string;
  token: string;
}

const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;

async function newcomer(name: string): Promise<Login> {
  const email = `${name}-${crypto.randomUUID().slice(0, 6)}@example.com`;
  const { data } = await api.post<{ token: string }>("/dev/login", { email });
  return { email, token: data.token };
}

function as({ token }: Login): { headers: Record<string, string> } {
  return { headers: { Authorization: `Bearer ${token}` } };
}

export function strangers(): Promise<[Login, Login]> {
  return Promise.all([newcomer("noor"), newcomer("sam")]);
}

export async function justPaired(): Promise<Login[]> {
  const [noor, sam] = await strangers();
  const { data } = await api.post("/couples", { displayName: "Noor", timezone }, as(noor));
  await api.post("/couples/join", { code: data.inviteCode, displayName: "Sam", timezone }, as(sam));
  return [noor, sam];
}

export async function aYearTogether(): Promise<Login[]> {
  return (await api.post("/dev/sample", { timezone })).data.people;
}
