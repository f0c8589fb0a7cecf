const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const { Phone } = tsx.require('./server/phone.ts', __filename);
const { standIns } = tsx.require('./server/stand-ins.ts', __filename);

const root = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

// Metro spares one core, which on two would double the time of a first build.
config.maxWorkers = Math.max(config.maxWorkers, 2);
config.watchFolders = [root];
config.resolver.assetExts.push('wasm', 'onnx');
// SQLite's worker asks for its neighbors by bare file name.
config.resolver.nodeModulesPaths.push(
  path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm')),
);
config.server.enhanceMiddleware = (metro) =>
  standIns(new Phone(path.resolve(root, process.env.DEV_DATA || '.dev-data'))).use(metro);

module.exports = config;
