import { groupDigits } from './money';

const UNGROUPED_PATTERN = /^\d+(\.\d*)?$/;

/** Adds lakh grouping to plain digits. Any other text, such as "15,38", is returned unchanged. */
export function groupAmountText(text: string): string {
  return UNGROUPED_PATTERN.test(text) ? text.replace(/^\d+/, groupDigits) : text;
}

export function removeGrouping(text: string): string {
  return text.replace(/,/g, '');
}

/**
 * Returns the ungrouped result of one keystroke on `groupedText`, whose commas are all grouping separators.
 * Returns null for a typed comma or a longer edit: the commas of `editedText` may then be the user's, and must be parsed.
 */
export function applyKeystroke(groupedText: string, editedText: string): string | null {
  const insertionIndex = findExtraCharacter(editedText, groupedText);
  if (insertionIndex !== null) {
    return editedText[insertionIndex] === ',' ? null : removeGrouping(editedText);
  }
  const deletionIndex = findExtraCharacter(groupedText, editedText);
  if (deletionIndex === null) {
    return null;
  }
  // A deleted separator would reappear, so backspace deletes the digit before it.
  return groupedText[deletionIndex] === ','
    ? removeGrouping(editedText.slice(0, deletionIndex - 1) + editedText.slice(deletionIndex))
    : removeGrouping(editedText);
}

/** The index of the one character whose removal turns `longerText` into `shorterText`, or null. */
function findExtraCharacter(longerText: string, shorterText: string): number | null {
  const index = longerText.split('').findIndex((character, position) => character !== shorterText[position]);
  return index >= 0 && longerText.slice(0, index) + longerText.slice(index + 1) === shorterText ? index : null;
}
