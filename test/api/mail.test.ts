import { createSmtpMail } from "@windowsill/backend/adapters/smtpMail";
import { expect, test } from "vitest";
import { startTestServer } from "../support/server";
import { smtpUrl, startSmtpServer } from "../support/smtp";

const server = await startTestServer();
const { post } = server.client();

async function mailThroughSmtp() {
  const smtp = await startSmtpServer();
  server.deps.mail = createSmtpMail(smtpUrl(smtp.port), "Windowsill <hello@windowsill.test>");
  return smtp;
}

test("a code that travels by SMTP signs its reader in", async ({ onTestFinished }) => {
  const smtp = await mailThroughSmtp();
  onTestFinished(smtp.stop);
  const email = "ana@example.com";
  expect((await post("/auth/code", { email })).status).toBe(204);

  const [{ to, raw }] = smtp.messages;
  expect(to).toEqual([email]);
  expect(raw).toContain("From: Windowsill <hello@windowsill.test>");
  const [, code] = /code is (\d{6})/.exec(raw);
  expect((await post("/auth/code/verify", { email, code })).status).toBe(200);
});

test("while SMTP is down people are told so, and no code is kept or try used up", async () => {
  await (await mailThroughSmtp()).stop();
  const email = "ben@example.com";
  for (let attempt = 0; attempt < 6; attempt++) {
    const { status, data } = await post("/auth/code", { email });
    expect([status, data.message]).toEqual([
      503,
      expect.stringContaining("couldn’t send the email"),
    ]);
  }
  expect(await server.sql`table one_time_secrets`).toHaveLength(0);
  expect(server.logs.join()).toContain("mail not sent");
  expect(server.logs.join()).not.toContain(email);
});
