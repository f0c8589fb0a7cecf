import { createHash, randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { Platform } from 'react-native';

type Call<Result = unknown> = (...args: unknown[]) => Promise<Result>;

export const isIos = Platform.OS === 'ios';

export const permission = (status: string, accessPrivileges = 'none') => ({
  status,
  accessPrivileges,
  granted: status === 'granted',
  canAskAgain: status !== 'denied',
  expires: 'never',
});

/** The Swift and Kotlin under each library. A test says what they answer. */
export const native = {
  launchImageLibraryAsync: jest.fn<Call>(),
  getPendingResultAsync: jest.fn<Call>(),
  getPermissionsAsync: jest.fn<Call>(),
  requestPermissionsAsync: jest.fn<Call>(),
  createAsset: jest.fn<(uri: string) => Promise<void>>(),
  assetWidth: jest.fn<Call<number>>(),
  assetUri: jest.fn<Call<string>>(),
  getDocumentAsync: jest.fn<Call>(),
  openShareSheet: jest.fn<Call>(),
  downloadAsync: jest.fn<Call<string>>(),
  renderImage: jest.fn<(uri: string) => Promise<object>>(),
  openDatabase: jest.fn(),
  release: jest.fn(),
  selectionAsync: jest.fn<Call>(),
  getLinkingURL: jest.fn<() => string | null>(),
  excludeFromBackups: jest.fn<Call>(),
  displayName: jest.fn<Call<string | null>>(),
};

class Asset {
  static create = native.createAsset;
  constructor(readonly id: string) {}
  getWidth = () => native.assetWidth(this.id);
  getUri = () => native.assetUri(this.id);
}

/** By the name that a library asks for. expo-file-system brings a fake of its own. */
export const nativeModules: Record<string, object | null> = {
  ExponentImagePicker: isIos ? { launchImageLibraryAsync: native.launchImageLibraryAsync } : native,
  ExpoMediaLibraryNext: { ...native, Asset, Album: class {}, Query: class {} },
  ExpoDocumentPicker: native,
  ExpoHaptics: native,
  ExpoAsset: native,
  ExpoLinking: native,
  ExponentConstants: { executionEnvironment: 'bare', manifest: { scheme: 'safelight' } },
  ExpoGo: null,
  ExpoUpdates: null,
  ExpoDevice: { totalMemory: 3_000_000_000 },
  ExpoImageManipulator: {
    manipulate: (uri: string) => ({
      renderAsync: () => native.renderImage(uri),
      release: native.release,
    }),
  },
  ExpoCrypto: {
    randomUUID,
    digest: (algorithm: string, output: Uint8Array, data: Uint8Array) =>
      output.set(createHash(algorithm).update(data).digest()),
  },
  FileAccess: isIos
    ? { excludeFromBackups: native.excludeFromBackups }
    : { displayName: native.displayName },
  CloudBackup: isIos ? { isAvailable: async () => true, list: async () => [] } : null,
};
