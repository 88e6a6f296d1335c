import { genSalt, hash } from 'bcryptjs';
import type { PasswordHash } from '../../../session';

// Takes 0.5 s on Hermes, where cost 10 takes 2 s.
const COST = 8;
const SALT_HEADER_LENGTH = '$2b$08$'.length;
const SALT_BODY_LENGTH = 22;
// bcrypt ignores everything after 72 bytes, and a UTF-16 code unit takes up to 3 bytes of UTF-8.
const BLOCK_PATTERN = /[\s\S]{1,24}/g;

export async function hashPassword(password: string): Promise<PasswordHash> {
  const salt = await genSalt(COST);
  return { salt, digest: await computeDigest(password, salt) };
}

export async function verifyPassword(password: string, passwordHash: PasswordHash): Promise<boolean> {
  const { salt, digest, unconfirmedDigests = [] } = passwordHash;
  return [digest, ...unconfirmedDigests].includes(await computeDigest(password, salt));
}

/** Resolves with a hash that accepts `password` as well. */
export async function addUnconfirmedPassword(password: string, passwordHash: PasswordHash): Promise<PasswordHash> {
  const { salt, unconfirmedDigests = [] } = passwordHash;
  const newDigest = await computeDigest(password, salt);
  return { ...passwordHash, unconfirmedDigests: [...new Set([...unconfirmedDigests, newDigest])] };
}

export async function isUnconfirmedPassword(password: string, passwordHash: PasswordHash): Promise<boolean> {
  return passwordHash.unconfirmedDigests?.includes(await computeDigest(password, passwordHash.salt)) ?? false;
}

/** Salts each block with the previous block's checksum, so the digest depends on the whole password. */
async function computeDigest(password: string, salt: string): Promise<string> {
  let blockSalt = salt;
  let checksum = '';
  for (const block of password.match(BLOCK_PATTERN) ?? []) {
    checksum = (await hash(block, blockSalt)).slice(salt.length);
    blockSalt = salt.slice(0, SALT_HEADER_LENGTH) + checksum.slice(0, SALT_BODY_LENGTH);
  }
  return checksum;
}
