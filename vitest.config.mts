import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': `${import.meta.dirname}/src`, '@tests': `${import.meta.dirname}/tests` } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    setupFiles: ['tests/seedProperties.ts'],
    projects: [
      { extends: true, test: { name: 'unit', include: ['{src,packages,server,simulation}/**/*.test.ts'] } },
      { extends: true, test: { name: 'conformance', include: ['conformance/**/*.test.ts'] } },
    ],
  },
});
