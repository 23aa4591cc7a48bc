export function createMemoryMedia(clock) {
  const files = new Map();
  return {
    files,
    write: async (id, bytes) => void files.set(id, { bytes, writtenAt: clock.now() }),
    read: async (id) => files.get(id)?.bytes ?? null,
    remove: async (id) => void files.delete(id),
    async *listWritten(from, to) {
      yield [...files]
        .filter(([, file]) => file.writtenAt >= from && file.writtenAt < to)
        .map(([id]) => id);
    },
  };
}
