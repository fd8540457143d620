import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const HEADER_BYTES = NONCE_BYTES + 16;

export interface PayloadCipher {
  /** Returns base64 of the nonce, the authentication tag and the ciphertext. */
  encryptText(text: string): string;
  decryptText(payload: string): string;
}

/** Every database role may LISTEN, support's included, so NOTIFY payloads are encrypted. */
export function createPayloadCipher(appSecret: string): PayloadCipher {
  const key = Buffer.from(hkdfSync('sha256', appSecret, '', 'user events', KEY_BYTES));
  return {
    encryptText(text) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(ALGORITHM, key, nonce);
      const ciphertext = [cipher.update(text), cipher.final()];
      return Buffer.concat([nonce, cipher.getAuthTag(), ...ciphertext]).toString('base64');
    },
    decryptText(payload) {
      const bytes = Buffer.from(payload, 'base64');
      const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, NONCE_BYTES));
      decipher.setAuthTag(bytes.subarray(NONCE_BYTES, HEADER_BYTES));
      const plaintext = [decipher.update(bytes.subarray(HEADER_BYTES)), decipher.final()];
      return Buffer.concat(plaintext).toString();
    },
  };
}
