import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { globalSetup: '../server/test/global-setup.ts', testTimeout: 120_000, hookTimeout: 60_000 },
});
