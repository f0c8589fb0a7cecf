import { beforeEach, jest } from '@jest/globals';
import { Skia } from '@shopify/react-native-skia';
import { NativeModules } from 'react-native';
import type { SqlValue } from '../../../src/ports/database';
import { TestDatabase } from '../../support/test-database';
import { native, nativeModules } from './native-modules';

type Lookup = (name: string) => unknown;

const core = jest.requireMock<Record<string, Lookup>>('expo-modules-core');
for (const lookup of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const ofJestExpo = core[lookup];
  core[lookup] = (name) => (name in nativeModules ? nativeModules[name] : ofJestExpo(name));
}

NativeModules.RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: native.openShareSheet,
};

NativeModules.OPSQLite = {
  install: () =>
    Object.assign(globalThis, {
      __OPSQLiteProxy: {
        open() {
          native.openDatabase();
          const database = new TestDatabase();
          return {
            execute: async (sql: string, params: SqlValue[]) => ({
              rows: await database.run(sql, params),
            }),
          };
        },
      },
    }),
};

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out here, and a list with no size would show no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const square = (side: number) => () => ({ x: 0, y: 0, width: side, height: side });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: square(400),
    measureFirstChildLayout: square(400),
    measureItemLayout: square(100),
  };
});

// Native Skia reads the whole buffer under a view, and CanvasKit would hide that.
const fromBytes = Skia.Data.fromBytes.bind(Skia.Data);
Skia.Data.fromBytes = (bytes) => fromBytes(new Uint8Array(bytes.buffer));
Object.assign(globalThis, { SkiaViewApi: { setJsiProperty: () => undefined } });

beforeEach(() => {
  for (const call of Object.values(native)) call.mockReset();
});
