import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { inject, onTestFailed, onTestFinished } from "vitest";

/** Starts the built server. Rejects with what it wrote to stderr if it exits before listening. */
export async function startProcess(env) {
  const child = spawn(process.execPath, ["server.js"], { cwd: inject("builtServer"), env });
  const exited = once(child, "close").then(([code]) => code);
  const end = (signal) => child.kill(signal) && exited;
  onTestFinished(() => end("SIGKILL"));

  const logs = [];
  onTestFailed(() => {
    const trouble = logs.filter(({ level }) => level > 30);
    console.log(new Set(trouble.map(({ msg, code }) => `${msg} ${code ?? ""}`)));
  });
  const port = await new Promise((resolve, reject) => {
    text(child.stderr).then((words) => reject(new Error(words)));
    createInterface(child.stdout).on("line", (line) => {
      const entry = JSON.parse(line);
      logs.push(entry);
      if (entry.msg === "listening") resolve(entry.port);
    });
  });

  /** Gives status 0 if the connection fails. */
  async function call(person, method, path, body, headers) {
    const sentAt = performance.now();
    const reply = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      headers: { Authorization: `Bearer ${person?.token}`, ...headers },
      body: body instanceof FormData ? body : JSON.stringify(body),
    })
      .then(async (response) => {
        const isJson = response.headers.get("content-type") === "application/json";
        return {
          status: response.status,
          data: await (isJson ? response.json() : response.arrayBuffer()),
        };
      })
      .catch(() => ({ status: 0 }));
    return { ...reply, sentAt, answeredAt: performance.now() };
  }

  const isAlive = () => child.exitCode === null && child.signalCode === null;
  return { port, logs, call, end, isAlive };
}
