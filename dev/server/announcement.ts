import type { ChildProcess } from "node:child_process";
import { createInterface } from "node:readline";

/**
 * Waits until a server prints `words`, and gives the rest of that line. Later lines are passed on.
 * Earlier ones are shown only if it stops first.
 */
export function announcement(server: ChildProcess, words: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const earlier = ["A server stopped while starting."];
    let take = (line: string): unknown => earlier.push(line);

    function read(line: string): void {
      const [, rest] = line.split(words);
      if (rest === undefined) return void take(line);
      take = console.log;
      resolve(rest.trim());
    }

    for (const output of [server.stdout, server.stderr]) {
      if (output) createInterface(output).on("line", read);
    }
    server.once("close", () => reject(new Error(earlier.join("\n"))));
  });
}
