import { findLineBelow, findLineToLeft, findLineToRight, stripIcons, type Line } from './layout';

const MAX_PRINTED_NAME_LENGTH = 80;
const MIN_WRAPPED_LINE_LENGTH = 10;
const NAME = /^[a-z\u0900-\u097f][a-z\u0900-\u097f .'’&/-]+$/i;
// What can follow a name in its line: a bank, a UPI id, a number or the rest of a sentence.
const NAME_END =
  / ?[(•·,]| - |\.? Ref\b|\. (?=Avl|If|Not)|(?:^| )\S*[\d@₹].*| (?:on|via|using|is|was|has|successful(?:ly)?|UPI|Rs\.?|INR)(?: |$)/;
const INTERFACE_WORD =
  /\b(bank(ing)?|a\/c|account|upi|vpa|ifsc|id|utr|ref|reference|transaction|transfer|payment|details?|amount|date|time|status|remarks?|note|message|paid|sent|received|debited|credited|completed|success(ful)?|failed|pending|processing|to|from|name|number|mode|lite|wallet|balance|share|view|done|powered|your?|verified|rupees|pay|sender|receiver|recipient|beneficiary|payee|payer|be|for|will|this|sbi|axis|kotak|hdfc|icici|pnb)\b|बैंक|ट्रांसफर|लेन-देन|डेबिट|संदर्भ|खाता|विवरण|आईडी|भुगतान|राशि|तारीख|दिनांक|सफल/i;

function stripAvatarInitials(text: string): string {
  const [firstWord = '', ...words] = text.split(' ');
  const initials = words.map(word => word.charAt(0).toUpperCase());
  const avatarTexts = [initials.slice(0, 2).join(''), `${initials[0]}${initials[initials.length - 1]}`];
  return words.length > 1 && avatarTexts.includes(firstWord) ? words.join(' ') : text;
}

/** Returns the name that starts `text`, or null if `text` is an account, an id or interface text. */
export function parseName(text: string): string | null {
  const repairedText = stripIcons(text)
    .replace(/([A-Z])[|1]|\|(?=[A-Z])/g, '$1I')
    .replace(/\b[A-Z]*[l0][A-Z]{2,}\w*|\b[A-Z]{2,}[l0]\w*/g, word =>
      /^[A-Zl0]+$/.test(word) ? word.replace(/l/g, 'I').replace(/0/g, 'O') : word,
    );
  const name = stripAvatarInitials((repairedText.split(NAME_END)[0] ?? '').replace(/^\W*?(?=[\w\u0900-\u097f])/, ''))
    .replace(/[ .-]+$/, '')
    .trim();
  const isName =
    name.length > 2 && name.length <= MAX_PRINTED_NAME_LENGTH && NAME.test(name) && !INTERFACE_WORD.test(name);
  return isName ? name : null;
}

function getLetterCase(text: string): 'upper' | 'title' | 'sentence' {
  if (text === text.toUpperCase()) {
    return 'upper';
  }
  return /(^| )[a-z]{3}/.test(text) ? 'sentence' : 'title';
}

/** Whether `line` has a label to its left or a value to its right. The second line of a label is lower case. */
function startsTableRow(lines: Line[], line: Line): boolean {
  const neighbor = findLineToLeft(lines, line) ?? findLineToRight(lines, line);
  return neighbor !== undefined && /^[A-Z][a-z ]|^[a-z]+ (to|by|from)$/.test(neighbor.text);
}

/** Reads the name in `text`, which ends `line`, and joins the line below if the name wraps onto it. */
export function readName(lines: Line[], line: Line, text: string): string | null {
  const name = parseName(text);
  if (!name || !text.endsWith(name) || line.text.length < MIN_WRAPPED_LINE_LENGTH) {
    return name;
  }
  const nextLine = findLineBelow(lines, line, 1);
  const continuation = nextLine && parseName(nextLine.text);
  const isWrapped =
    continuation &&
    /^(?: ?\(.*)?$/.test(nextLine.text.slice(continuation.length)) &&
    !startsTableRow(lines, nextLine) &&
    (getLetterCase(continuation) === getLetterCase(name) || /^[A-Z]{3}$/.test(continuation)) &&
    continuation.length <= line.text.length + 4 &&
    nextLine.height > 0.65 * line.height;
  return isWrapped ? `${name} ${continuation}` : name;
}
