const { transformSync } = require('esbuild');

module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: /\.(tsx?)$/.exec(sourcefile)?.[1] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
    }),
};
