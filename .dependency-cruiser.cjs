const TEST = '\\.test\\.tsx?$';

/** What each folder of `src/` may import, beside itself. */
const layers = {
  domain: [],
  formats: ['domain'],
  ports: ['domain'],
  engine: ['domain'],
  imaging: ['domain', 'formats', 'ports', 'engine'],
  storage: ['domain', 'formats', 'ports'],
  platform: ['domain', 'ports'],
  state: ['domain', 'formats', 'ports', 'engine', 'imaging', 'storage'],
  ui: ['domain'],
  views: ['domain', 'formats', 'ports', 'engine', 'imaging', 'state', 'ui'],
  features: ['domain', 'formats', 'ports', 'engine', 'imaging', 'state', 'ui', 'views'],
  app: ['state', 'ui', 'views', 'features'],
};

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { pathNot: TEST, ...from },
  to,
});

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    ...Object.entries(layers).map(([layer, below]) =>
      forbid(
        `${layer}-imports-only-lower-layers`,
        { path: `^src/${layer}/` },
        { path: '^src/', pathNot: `^src/(${[layer, ...below].join('|')})/` },
      ),
    ),
    forbid(
      'features-stay-apart',
      { path: '^src/features/([^/]+)/' },
      { path: '^src/features/', pathNot: '^src/features/$1/' },
    ),
    forbid(
      'no-stand-ins-in-the-app',
      { path: '^(src/|modules/|index\\.ts)' },
      { path: '^(dev|test)/' },
    ),
    forbid(
      'only-entries-choose-adapters',
      { pathNot: [TEST, '^(index\\.ts|src/platform/|dev/browser/|test/phone/)'] },
      { path: '^src/platform/' },
    ),
    forbid(
      'only-adapters-use-native-modules',
      { path: '^src/(?!platform/)' },
      { path: '^modules/' },
    ),
    forbid(
      'no-react-below-the-screens',
      { path: '^src/(domain|formats|ports|engine|imaging|storage|state)/(?!app-context)' },
      {
        path: '^node_modules/(react|expo|mobx-react|@shopify/)',
        pathNot: '/react-native-skia/lib/commonjs/skia/types/',
        dependencyTypesNot: ['type-only'],
      },
    ),
    forbid(
      'no-node-or-dev-packages-on-a-phone',
      { path: '^(src/|modules/|index\\.ts)' },
      { dependencyTypes: ['core', 'npm-dev'], dependencyTypesNot: ['type-only'] },
    ),
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('no-missing-files', {}, { couldNotResolve: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/dist/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
