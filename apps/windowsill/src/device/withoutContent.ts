const STACK_FRAME = /^\s+at .+(:\d+:\d+\)?|\(native\))$/;

/** A message can quote what someone typed, so only the kind of error and its frames are kept. */
export function withoutContent(thrown: unknown): Error {
  const {
    name,
    message,
    stack = "",
  } = thrown instanceof Error ? thrown : { name: "NonError", message: "" };
  const frames = stack
    .replace(message, "")
    .split("\n")
    .filter((line) => STACK_FRAME.test(line));
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join("\n") });
}
