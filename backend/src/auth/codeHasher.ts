import { createHmac, scrypt, scryptSync, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const HASH_BYTES = 32;
const KEY_SALT = 'mesura:email-code-key';
/** A hash without this prefix is scrypt's. */
const KEYED_PREFIX = 'hmac:';

interface EmailCode {
  purpose: string;
  email: string;
  code: string;
}

export type CodeHasher = ReturnType<typeof createCodeHasher>;

const runScrypt = promisify<string, string, number, Buffer>(scrypt);

async function computeSlowHash({ purpose, email, code }: EmailCode) {
  const hash = await runScrypt(code, `${purpose}:${email}`, HASH_BYTES);
  return hash.toString('base64url');
}

function computeKeyedHash(key: Buffer, { purpose, email, code }: EmailCode) {
  const hash = createHmac('sha256', key).update(`${purpose}:${email}:${code}`);
  return KEYED_PREFIX + hash.digest('base64url');
}

const areHashesEqual = (left: string, right: string) =>
  left.length === right.length && timingSafeEqual(Buffer.from(left), Buffer.from(right));

/**
 * A reader of the database can reverse a fast, unkeyed hash of six digits in a second. Codes are
 * therefore hashed under a key derived from `secret`, or with scrypt if there is no `secret`.
 */
export function createCodeHasher(secret: string | undefined) {
  // Slow, because a reader who requests a code can test guesses of `secret` against its hash.
  const key = secret ? scryptSync(secret, KEY_SALT, HASH_BYTES) : undefined;

  const hashCode = async (emailCode: EmailCode) =>
    key ? computeKeyedHash(key, emailCode) : computeSlowHash(emailCode);

  return {
    hashCode,
    /** Also accepts the scrypt hash of a code that was issued before the process had a key. */
    async verifyCode(candidate: EmailCode, storedHash: string) {
      const computeHash = storedHash.startsWith(KEYED_PREFIX) ? hashCode : computeSlowHash;
      return areHashesEqual(await computeHash(candidate), storedHash);
    },
  };
}
