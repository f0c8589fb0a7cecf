import { defineConfig } from 'vitest/config';

export default defineConfig({
  assetsInclude: ['**/*.onnx'],
  test: {
    include: ['{src,modules,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/phone/**'],
    setupFiles: ['test/support/seed.ts'],
    // Loading Skia and building the schemas once for each worker halves the run.
    isolate: false,
    server: { deps: { inline: [/\.onnx$/] } },
    testTimeout: 60_000,
  },
});
