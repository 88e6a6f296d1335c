import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toCurrency as toEnglishWords } from 'to-words/en-IN';
import { toCurrency as toHindiWords } from 'to-words/hi-IN';
import { formatFigure, getCurrencySymbol } from '../lib/money';
import { parseAmount } from '../lib/typedAmount';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { useFormat } from './useFormat';

/** Says the amount in words, which catches a missing or extra zero. */
export function AmountField(props: TextFieldProps): ReactElement {
  const { i18n } = useTranslation();
  const { currency } = useFormat();
  const { paise } = parseAmount(props.value ?? '');
  return (
    <TextField
      isLarge
      keyboardType="decimal-pad"
      maxLength={20}
      leading={<Text variant="title">{getCurrencySymbol(currency)}</Text>}
      hint={paise && currency === 'INR' ? spellAmount(paise, i18n.language) : undefined}
      {...props}
    />
  );
}

/** The text with which a form prefills an amount. It has no grouping, so deleting a digit keeps it valid. */
export function toAmountText(paise: number | null | undefined): string {
  return paise ? formatFigure(paise).replace(/,/g, '') : '';
}

function spellAmount(paise: number, language: string): string {
  const toWords = language === 'hi' ? toHindiWords : toEnglishWords;
  const words = toWords(toAmountText(paise), { doNotAddOnly: true, ignoreZeroCurrency: true });
  return words.charAt(0) + words.slice(1).toLowerCase();
}
