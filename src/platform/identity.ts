import { hex } from '@scure/base';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import type { Identity } from '../ports/identity';

export const identity: Identity = {
  hash: async (bytes) =>
    hex.encode(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource))),
  newId: randomUUID,
};
