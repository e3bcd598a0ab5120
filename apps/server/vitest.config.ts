import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { reporters: 'dot', testTimeout: 30_000, hookTimeout: 60_000, expect: { poll: { timeout: 10_000 } } },
});
