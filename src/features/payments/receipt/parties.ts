import { findLineToRight, isSameRow, isStacked, stripIcons, type Line } from './layout';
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
  return new RegExp(String.raw`^(?:${labels})(?:'s)?(?: (?:name|details))?(?: ?([:;-]) ?| |$)(.*)`, 'i');
}

const FIGURE = String.raw`(?:rs\.? ?|inr ?|\S ?)?\d[\d,.]*`;
const SENTENCE_START = String.raw`(?:(?:you|have|your|money|payment|amount|of|has|been|was|successful(?:ly)?|paid|sent|received|transfer(?:red)?|credited|debited|${FIGURE}) ){0,6}`;
const ROLE_LABELS: [Role, RegExp][] = [
  [
    'payee',
    buildLabelPattern(
      `${SENTENCE_START}t[o0]|received by|beneficiary|payee|recipient|receiver|इन्हें (?:भुगतान किया|भेजा|भेजे)(?: गया| गए)?|(?:प्राप्तकर्ता|लाभार्थी|पाने वाल[ाे])(?: का नाम)?|प्रति|को`,
    ),
  ],
  [
    'payer',
    buildLabelPattern(
      `${SENTENCE_START}fr[o0](?:m|rn)|(?:paid|sent) by|payer|sender|remitter|इनसे (?:प्राप्त|मिल[ाे])(?: हुआ| हुए)?|(?:प्रेषक|भुगतानकर्ता|भेजने वाल[ाे])(?: का नाम)?|से`,
    ),
  ],
];
// Hindi puts the preposition after the name.
const ROLE_POSTPOSITIONS: [Role, RegExp][] = [
  ['payee', /^(\D+) को(?: भुगतान| भेज|$)/],
  ['payer', /^(\D+) से(?: प्राप्त| मिल|$)/],
];
const BANKING_NAME_LABEL = buildLabelPattern(
  '(?:banking|bank(?:ing)? registered|registered|verified|account holder|a/c holder) name|name (?:at|as per|in) bank|बैंकिंग नाम|बैंक में नाम',
);
const INCOMING_STATUS = /\breceived\b|प्राप्त हुआ/i;

/** Reads the name after `labelLine`'s label: in `inlineText`, to the right, or in the next row. */
function readLabelledName(lines: Line[], labelLine: Line, inlineText: string): string | null {
  if (inlineText !== '') {
    return readName(lines, labelLine, inlineText);
  }
  // An avatar's initials can lie between the label and the name.
  const linesBelow = lines.filter(line => line.text.length > 3 && isStacked(labelLine, line, 2.5));
  const [lineBelow] = linesBelow
    .filter(line => linesBelow[0] && isSameRow(line, linesBelow[0]))
    .sort((first, second) => Math.abs(first.left - labelLine.left) - Math.abs(second.left - labelLine.left));
  const lineToRight = findLineToRight(lines, labelLine);
  // In a table the row below starts with another label, not with the value.
  const isTable = lineToRight && lineBelow && findLineToRight(lines, lineBelow) && !isLabel(lineToRight.text);
  const valueLines = [lineToRight && !isLabel(lineToRight.text) ? lineToRight : undefined];
  if (!isTable || /^\S?[\d,. ]+$/.test(lineToRight.text)) {
    valueLines.push(lineBelow);
  }
  return valueLines.flatMap(line => (line && readName(lines, line, line.text.replace(/^: ?/, ''))) ?? [])[0] ?? null;
}

function isLabel(text: string): boolean {
  return ROLE_LABELS.some(([, pattern]) => pattern.test(text)) || /\b(date|time|id|remarks?|amount)\W*$/i.test(text);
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
  return ROLE_POSTPOSITIONS.flatMap(([role, pattern]) => {
    const name = readName([], line, pattern.exec(text)?.[1] ?? '');
    return name ? [{ role, name, rank: RANKS.displayName }] : [];
  })[0];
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
      mentions.push(...(mention ? [mention] : []));
    }
  }
  const namedMentions = mentions.filter(mention => mention.name).sort((first, second) => second.rank - first.rank);
  const getName = (role: Role) => namedMentions.find(mention => mention.role === role)?.name ?? null;
  return { payerName: getName('payer'), payeeName: getName('payee') };
}
