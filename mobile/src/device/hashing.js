import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

export const hashing = {
  /** Hashing a PDF in JavaScript would block the thread, because Hermes interprets each round. */
  async computeSha256(bytes) {
    return bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
  },
};
