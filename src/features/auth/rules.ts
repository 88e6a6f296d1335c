import type { TFunction } from 'i18next';
import * as z from 'zod/mini';
import { toAsciiDigits } from '../../lib/typedAmount';
import { createGroupNameRules, createJoinCodeRule } from '../../ui';
import type { GroupValues, Role } from './signIn';

export const CODE_LENGTH = 6;
const MIN_PASSWORD_LENGTH = 8;

type TextRule = z.ZodMiniType<string, string>;

export function createPasswordRule(t: TFunction): TextRule {
  return z.string().check(z.minLength(1, t('auth.passwordRequired')));
}

/** The server counts code points, not UTF-16 code units. */
export function createNewPasswordRule(t: TFunction): TextRule {
  return z.string().check(z.refine(text => [...text].length >= MIN_PASSWORD_LENGTH, t('auth.passwordTooShort')));
}

/** Checks only the fields that `role` sees. */
export function createGroupRules(t: TFunction, role: Role): Record<keyof GroupValues, TextRule> {
  return {
    joinCode: role === 'member' ? createJoinCodeRule(t) : z.string(),
    groupName: role === 'admin' ? createGroupNameRules(t).name : z.string(),
    branch: z.string().check(z.trim()),
  };
}

/** A whole code in the inserted text, such as a pasted SMS, replaces `previousCode`. Otherwise the digits are kept. */
export function parseCode(text: string, previousCode: string): string {
  const asciiText = toAsciiDigits(text);
  const insertedText = asciiText.startsWith(previousCode) ? asciiText.slice(previousCode.length) : asciiText;
  const pastedCode = /\b\d{3}[ -]?\d{3}\b/.exec(insertedText)?.[0];
  return (pastedCode ?? asciiText).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
