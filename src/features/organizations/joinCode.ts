const JOIN_CODE_PATTERN = /^[A-Z0-9]{8}$/;
const JOIN_LINK_PATTERN = /mandali:\/\/join\/([A-Z0-9]{8})\b/i;

export function createJoinLink(joinCode: string): string {
  return `mandali://join/${joinCode}`;
}

/** Returns the code of the first join link in `text`, which may be a whole invitation. */
export function parseJoinLink(text: string): string | null {
  return JOIN_LINK_PATTERN.exec(text)?.[1]?.toUpperCase() ?? null;
}

/** Ignores case and spaces, as the server does. */
export function parseJoinCode(text: string): string | null {
  const joinCode = text.replace(/\s/g, '').toUpperCase();
  return JOIN_CODE_PATTERN.test(joinCode) ? joinCode : null;
}
