import { defineConfig } from 'vitest/config';

// Vitest runs `*.test.js` on Node. Jest runs `*.test.jsx` under the jest-expo presets.
export default defineConfig({
  test: {
    include: ['**/*.test.js'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
