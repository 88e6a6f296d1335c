import { toAsciiDigits } from './typedAmount';

const JOIN_CODE_PATTERN = /^[A-Z0-9]{8}$/;
const JOIN_LINK_PATTERN = /mandali:\/\/join\/([A-Z0-9]{8})\b/i;

export function createJoinLink(joinCode: string): string {
  return `mandali://join/${joinCode}`;
}

/** Returns the code of the first join link in `text`, which may be a whole invitation. */
export function parseJoinLink(text: string): string | null {
  return JOIN_LINK_PATTERN.exec(text)?.[1]?.toUpperCase() ?? null;
}

/** Returns the canonical form of a typed code, or null if `text` is not one. */
export function parseJoinCode(text: string): string | null {
  const joinCode = toAsciiDigits(text).replace(/[\s-]/g, '').toUpperCase();
  return JOIN_CODE_PATTERN.test(joinCode) ? joinCode : null;
}
