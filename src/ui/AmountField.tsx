import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toCurrency as toEnglishWords } from 'to-words/en-IN';
import { toCurrency as toHindiWords } from 'to-words/hi-IN';
import { removeGrouping } from '../lib/amountGrouping';
import { formatFigure, getCurrencySymbol } from '../lib/money';
import { parseAmount } from '../lib/typedAmount';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { useAmountGrouping } from './useAmountGrouping';
import { useFormat } from './useFormat';

/** Groups the digits and spells the amount in words, which catches a missing or extra zero. */
export function AmountField(props: TextFieldProps): ReactElement {
  const { i18n } = useTranslation();
  const { currency } = useFormat();
  const { paise } = parseAmount(props.value ?? '');
  const groupingProps = useAmountGrouping(props);
  return (
    <TextField
      isLarge
      keyboardType="decimal-pad"
      maxLength={20}
      leading={<Text variant="title">{getCurrencySymbol(currency)}</Text>}
      hint={paise && currency === 'INR' ? spellAmount(paise, i18n.language) : undefined}
      {...props}
      {...groupingProps}
    />
  );
}

/** Rupees with no grouping, as a form value or a UPI link holds them. */
export function toAmountText(paise: number | null | undefined): string {
  return paise ? removeGrouping(formatFigure(paise)) : '';
}

function spellAmount(paise: number, language: string): string {
  const toWords = language === 'hi' ? toHindiWords : toEnglishWords;
  const words = toWords(toAmountText(paise), { doNotAddOnly: true, ignoreZeroCurrency: true });
  return words.charAt(0) + words.slice(1).toLowerCase();
}
