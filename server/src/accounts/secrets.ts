import { createHash, randomBytes, randomInt } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';
import { limits } from '@warraq/domain/limits';

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

export function newSessionToken(): string {
  return randomBytes(32).toString('base64url');
}

export function newSmsCode(): string {
  return String(randomInt(10 ** limits.smsCodeLength)).padStart(limits.smsCodeLength, '0');
}

/** The library's defaults are argon2id at OWASP's recommended cost. */
export function hashPasscode(passcode: string): Promise<string> {
  return hash(passcode);
}

/** Takes as long with no hash to compare, so that timing does not show which phones have accounts. */
export async function isRightPasscode(
  passcode: string,
  passcodeHash: string | undefined,
): Promise<boolean> {
  if (passcodeHash) return verify(passcodeHash, passcode);
  await hashPasscode(passcode);
  return false;
}
