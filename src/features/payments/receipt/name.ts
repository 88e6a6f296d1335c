import { findLineBelow, stripIcons, type Line } from './layout';

const MAX_NAME_LENGTH = 80;
const NAME = /^[a-z\u0900-\u097f][a-z\u0900-\u097f .'’&/-]+$/i;
// What can follow a name in its line: a bank, a UPI id, a number or the rest of a sentence.
const NAME_END = / ?[(•·,]| - |(?:^| )\S*[\d@₹].*| (?:on|via|using|is|was|has|successful(?:ly)?|UPI|Rs\.?|INR)(?: |$)/;
const INTERFACE_WORD =
  /\b(bank(ing)?|a\/c|account|upi|vpa|ifsc|id|utr|ref|reference|transaction|transfer|payment|details?|amount|date|time|status|remarks?|note|message|paid|sent|received|debited|credited|completed|success(ful)?|failed|pending|processing|to|from|name|number|mode|wallet|balance|share|view|done|powered|your?|verified|rupees|pay|sbi|hdfc|icici|pnb)\b|बैंक|खाता|विवरण|आईडी|भुगतान|राशि|तारीख|दिनांक|सफल/i;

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
  const isName = name.length > 2 && name.length <= MAX_NAME_LENGTH && NAME.test(name) && !INTERFACE_WORD.test(name);
  return isName ? name : null;
}

function isUpperCase(text: string): boolean {
  return text === text.toUpperCase();
}

/** Reads the name in `text`, which ends `line`, and joins the line below if the name wraps onto it. */
export function readName(lines: Line[], line: Line, text: string): string | null {
  const name = parseName(text);
  const nextLine = name && text.endsWith(name) ? findLineBelow(lines, line, 0.8) : undefined;
  const continuation = nextLine && parseName(nextLine.text);
  const isWrapped =
    continuation &&
    name?.includes(' ') &&
    !nextLine.text.includes(':') &&
    isUpperCase(continuation) === isUpperCase(name) &&
    continuation.length <= line.text.length &&
    nextLine.height > 0.7 * line.height;
  return isWrapped ? `${name} ${continuation}` : name;
}
