import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps,packages,dev,test}/**/*.test.ts"],
    globalSetup: "test/support/templateDatabase.ts",
    setupFiles: "test/support/seedProperties.ts",
    // Each worker has a pool of its own, and a default PostgreSQL allows 100 connections.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
