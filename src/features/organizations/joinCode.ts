import type { TFunction } from 'i18next';
import * as z from 'zod/mini';
import { toAsciiDigits } from '../../lib/typedAmount';

const JOIN_CODE_PATTERN = /^[A-Z0-9]{8}$/;
const JOIN_LINK_PATTERN = /mandali:\/\/join\/([A-Z0-9]{8})\b/i;

export function createJoinLink(joinCode: string): string {
  return `mandali://join/${joinCode}`;
}

/** Returns the code of the first join link in `text`, which may be a whole invitation. */
export function parseJoinLink(text: string): string | null {
  return JOIN_LINK_PATTERN.exec(text)?.[1]?.toUpperCase() ?? null;
}

export const createJoinCodeRule = (t: TFunction) =>
  z.string().check(
    z.overwrite(text => toAsciiDigits(text).replace(/[\s-]/g, '').toUpperCase()),
    z.regex(JOIN_CODE_PATTERN, t('organizations.join.codeInvalid')),
  );
