import { FIGURE_PATTERN } from './figures';
import { findLineToRight, hasLetters, isSameRow, isStacked, stripIcons, type Line } from './layout';
import { readName } from './name';

export interface Parties {
  payerName: string | null;
  payeeName: string | null;
}

type Role = 'payer' | 'payee';

interface Mention {
  role: Role;
  name: string | null;
  rank: number;
}

const RANKS = { displayName: 1, detailRow: 2, bankingName: 3 };

function buildLabelPattern(labels: string): RegExp {
  return new RegExp(
    String.raw`^(?:${labels})(?:'s)?(?: (?:name|details|account(?: name)?|a/c))?(?: ?([:;-]) ?| |$)(.*)`,
    'i',
  );
}

const SENTENCE_START = String.raw`(?:(?:you|have|your|money|payment|amount|of|has|been|was|successful(?:ly)?|paid|sent|received|transfer(?:red)?|credited|debited|securely|paying|sending|${FIGURE_PATTERN}) ){0,6}`;
const ROLE_LABELS: [Role, RegExp][] = [
  [
    'payee',
    buildLabelPattern(
      `${SENTENCE_START}t[o0]|you paid|received by|name of(?: the)?(?: beneficiary| payee|$)|beneficiary|payee|recipient|receiver|इन्हें (?:भुगतान किया|भेजा|भेजे)(?: गया| गए)?|(?:प्राप्तकर्ता|लाभार्थी|पाने वाल[ाे])(?: का नाम)?|प्रति|को`,
    ),
  ],
  [
    'payer',
    buildLabelPattern(
      `${SENTENCE_START}fr[o0](?:m|rn)|(?:paid|sent) by|payer|sender|remitter|इनसे (?:प्राप्त|मिल[ाे])(?: हुआ| हुए)?|(?:प्रेषक|भुगतानकर्ता|भेजने वाल[ाे])(?: का नाम)?|द्वारा|से`,
    ),
  ],
];
// Phrases with the name inside them. Hindi puts the preposition after the name.
const ROLE_PHRASES: [Role, RegExp][] = [
  ['payee', /^(\D+) को(?: भुगतान| भेज|$)/],
  ['payer', /^(\D+) से(?: प्राप्त| मिल|$)/],
  ['payer', /\b(?:credited|received|transfer)\b.* from ([A-Z].*)/],
  ['payer', /^(\D+) (?:paid|sent) you\b/i],
  ['payee', /(?:\b(?:debited|paid|sent)\b.*|\d\d-\d\d) to ([A-Z].*)/],
];
const BANKING_NAME_LABEL = buildLabelPattern(
  '(?:banking|bank(?:ing)? registered|registered|verified|account holder|a/c holder) name|name (?:at|as per|in) bank|बैंकिंग नाम|बैंक में नाम',
);
const OWN_ACCOUNT_LABEL = /\b(debited|credited)\b/i;
const INCOMING_STATUS = /\b(received|credited to)\b|प्राप्त हुआ/i;

function isLabel(text: string): boolean {
  return ROLE_LABELS.some(([, pattern]) => pattern.test(text)) || /\b(date|time|id|remarks?|amount)\W*$/i.test(text);
}

/** Finds the value of `labelLine`: to its right in a table, and otherwise in the next row. */
function findValueLine(lines: Line[], labelLine: Line): Line | undefined {
  const lineToRight = findLineToRight(lines, labelLine);
  if (lineToRight && hasLetters(lineToRight.text) && !isLabel(lineToRight.text)) {
    return lineToRight;
  }
  // An avatar's initials can lie between the label and the name.
  const linesBelow = lines.filter(line => line.text.length > 3 && isStacked(labelLine, line, 3));
  return linesBelow
    .filter(line => linesBelow[0] && isSameRow(line, linesBelow[0]))
    .sort((first, second) => Math.abs(first.left - labelLine.left) - Math.abs(second.left - labelLine.left))[0];
}

function readLabelledName(lines: Line[], labelLine: Line, inlineText: string): string | null {
  if (inlineText !== '') {
    return readName(lines, labelLine, inlineText);
  }
  const valueLine = findValueLine(lines, labelLine);
  return valueLine ? readName(lines, valueLine, valueLine.text) : null;
}

function findMention(lines: Line[], line: Line): Mention | undefined {
  const text = stripIcons(line.text);
  for (const [role, pattern] of ROLE_LABELS) {
    const match = pattern.exec(text);
    if (match) {
      const name = readLabelledName(lines, line, match[2] ?? '');
      return { role, name, rank: match[1] ? RANKS.detailRow : RANKS.displayName };
    }
  }
  return ROLE_PHRASES.flatMap(([role, pattern]) => {
    const name = readName([], line, pattern.exec(text)?.[1] ?? '');
    return name ? [{ role, name, rank: RANKS.displayName }] : [];
  })[0];
}

/** Whether the lines are a history screen, which lists several payments. */
export function isPaymentList(lines: Line[]): boolean {
  return lines.filter(line => /^((paid|sent) to|received from)\b/i.test(line.text)).length > 2;
}

export function findParties(lines: Line[]): Parties {
  const mentions: Mention[] = [];
  for (const line of lines) {
    const bankingLabel = BANKING_NAME_LABEL.exec(stripIcons(line.text));
    if (bankingLabel) {
      // A banking name belongs to the party above it, or else to the other side of the payment.
      const defaultRole = lines.some(other => INCOMING_STATUS.test(other.text)) ? 'payer' : 'payee';
      const name = readLabelledName(lines, line, bankingLabel[2] ?? '');
      mentions.push({ role: mentions[mentions.length - 1]?.role ?? defaultRole, name, rank: RANKS.bankingName });
    } else {
      const mention = findMention(lines, line);
      if (mention && (mention.name || !OWN_ACCOUNT_LABEL.test(line.text))) {
        mentions.push(mention);
      }
    }
  }
  const namedMentions = mentions.filter(mention => mention.name).sort((first, second) => second.rank - first.rank);
  const getName = (role: Role) => namedMentions.find(mention => mention.role === role)?.name ?? null;
  return { payerName: getName('payer'), payeeName: getName('payee') };
}
