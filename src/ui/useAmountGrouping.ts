import { useRef } from 'react';
import type { TextInputProps } from 'react-native';
import { applyKeystroke, groupAmountText, removeGrouping } from '../lib/amountGrouping';

type AmountInputProps = Pick<TextInputProps, 'value' | 'onChangeText' | 'onSelectionChange'>;

/**
 * Input props that display `value` with lakh grouping. `onChangeText` receives the text without the added commas,
 * and a paste or a typed comma unchanged, so that "15,38" fails to parse instead of becoming 1538.
 */
export function useAmountGrouping({ value = '', onChangeText }: AmountInputProps): AmountInputProps {
  const displayedText = groupAmountText(value);
  // During fast typing the native input skips updates from JavaScript, and edits its own previous text.
  const lastKeystrokeText = useRef<string | null>(null);
  const isRangeSelected = useRef(false);

  function handleChangeText(editedText: string): void {
    const isGrouped = displayedText === groupAmountText(removeGrouping(displayedText));
    const baseTexts = isGrouped && !isRangeSelected.current ? [displayedText, lastKeystrokeText.current] : [];
    const keystrokeResult = baseTexts
      .map(baseText => (baseText ? applyKeystroke(baseText, editedText) : null))
      .find(result => result !== null);
    lastKeystrokeText.current = keystrokeResult === undefined ? null : editedText;
    isRangeSelected.current = false;
    onChangeText?.(keystrokeResult ?? editedText);
  }

  return {
    value: displayedText,
    onChangeText: handleChangeText,
    onSelectionChange: ({ nativeEvent: { selection } }) => {
      isRangeSelected.current = Math.abs(selection.end - selection.start) > 1;
    },
  };
}
