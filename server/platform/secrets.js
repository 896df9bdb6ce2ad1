import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes, randomInt } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
// No 0, 1, I, L, O or U, which are misread or misheard.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTVWXYZ23456789';

const draw = (alphabet, length) => Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

export const randomToken = () => randomBytes(32).toString('base64url');
export const randomDigits = () => draw('0123456789', 6);

/** A code to read out or type, shaped `XXXXX-XXXXX`. */
export const randomCode = () => `${draw(CODE_ALPHABET, 5)}-${draw(CODE_ALPHABET, 5)}`;

/** All that is done with SECRET_KEY. Each use gets a key of its own. */
export function createSecrets(secretKey) {
  const [digestKey, sealKey] = ['digest', 'seal'].map((use) => Buffer.from(hkdfSync('sha256', secretKey, '', use, 32)));
  return {
    /** A keyed hash, so that a copy of the database cannot be searched for short codes. */
    digest: (...parts) => createHmac('sha256', digestKey).update(JSON.stringify(parts)).digest(),

    seal(value) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv(CIPHER, sealKey, nonce);
      const content = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
      return [nonce, cipher.getAuthTag(), content].map((part) => part.toString('base64url')).join('.');
    },

    unseal(sealed) {
      const [nonce, tag, content] = sealed.split('.').map((part) => Buffer.from(part, 'base64url'));
      const decipher = createDecipheriv(CIPHER, sealKey, nonce, { authTagLength: 16 }).setAuthTag(tag);
      return JSON.parse(Buffer.concat([decipher.update(content), decipher.final()]));
    },
  };
}
