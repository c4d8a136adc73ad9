import { defaultExclude, defineConfig } from 'vitest/config';

// Vitest runs `*.test.js` on Node. Jest runs `*.test.jsx` under the jest-expo presets.
export default defineConfig({
  test: {
    include: ['**/*.test.js'],
    // These need more programs than `npm test` may. `npm run test:deployment` runs them.
    exclude: [...defaultExclude, 'test/operation/deployment/**'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
