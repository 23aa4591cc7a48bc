import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/faults/*.fault.ts"],
    globalSetup: "test/faults/builtServer.ts",
    fileParallelism: false,
    reporters: "verbose",
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
