export function memoryStorage(initial = {}) {
  const items = new Map(Object.entries(initial));
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

/** Copies images in from data: URIs. */
export function memoryImageFolder(initial = {}) {
  const files = new Map(Object.entries(initial));
  return {
    files,
    copyIn: async (name, uri) => void files.set(name, Buffer.from(uri.split(",")[1], "base64")),
    write: async (name, bytes) => void files.set(name, bytes),
    uriOf: async (name) => (files.has(name) ? `memory:${name}` : null),
    partOf: async (name, type) =>
      files.has(name) ? new File([files.get(name)], name, { type }) : null,
    names: async () => [...files.keys()],
    async remove(names) {
      for (const name of names) files.delete(name);
    },
  };
}

/** A `connect` whose WebSockets are worked by hand. */
export function handWorkedWires() {
  const wires = [];
  function connect(url) {
    const wire = {
      url,
      sent: [],
      closed: false,
      send: (text) => wire.sent.push(JSON.parse(text)),
      close: () => Object.assign(wire, { closed: true }),
      say: (event) => wire.onmessage?.({ data: JSON.stringify(event) }),
      accept() {
        wire.onopen();
        wire.say({ type: "ready" });
      },
    };
    wires.push(wire);
    return wire;
  }
  return { wires, connect };
}
