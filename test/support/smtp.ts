import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback, which wants a login and keeps what it is sent. */
export async function startSmtpServer() {
  const messages = [];
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      done(null, { user: password === "p@ss" && username }),
    async onData(stream, { envelope }, done) {
      messages.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      done();
    },
  });
  smtp.on("error", () => {});
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const stop = () => new Promise((resolve) => smtp.close(resolve));
  return { port: smtp.server.address().port, messages, stop };
}

export const smtpUrl = (port) => `smtp://windowsill:p%40ss@127.0.0.1:${port}`;
