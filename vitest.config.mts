import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    maxWorkers: 2,
    projects: [
      {
        assetsInclude: ['**/*.onnx'],
        test: {
          name: 'unit',
          include: ['{src,modules,dev,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/{phone,release}/**'],
          setupFiles: ['test/support/seed.ts'],
          // Loading Skia and building the schemas once for each worker halves the run.
          isolate: false,
          server: { deps: { inline: [/\.onnx$/] } },
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'release',
          include: ['test/release/*.test.ts'],
          testTimeout: 60_000,
          hookTimeout: 900_000,
        },
      },
    ],
  },
});
