export function createMemoryMedia(clock) {
  const files = new Map();
  return {
    files,
    write: async (id, bytes) => void files.set(id, { bytes, writtenAt: clock.now() }),
    read: async (id) => files.get(id)?.bytes ?? null,
    remove: async (id) => void files.delete(id),
    async *listOlderThan(instant) {
      yield [...files].filter(([, file]) => file.writtenAt < instant).map(([id]) => id);
    },
  };
}
