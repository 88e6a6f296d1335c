import { findLabels, findLineAbove, findLineBelow, isStacked, type Line } from './layout';

const REFERENCE_LENGTH = 12;
const DIGIT_RUN = /(?:^|[\s:#./-]|UTR|RRN|ID|No)(\d+(?: \d+)*)(?![\w@:/])/g;
const PHONE_NUMBER = /^91[6-9]/;

const NETWORK_LABEL =
  /\b(utr|rrn|(upi|bank|imps|npci) ?(ref|tran|txn)|retrieval ref|unique transaction)|यूटीआर|(upi|यूपीआई) (लेन|संदर्भ|रेफ|ट्रां)/i;
const GENERIC_LABEL = /\b(ref(erence)?|(transaction|txn|trans)\.? ?(id|no|number|ref))\b|संदर्भ|रेफरेंस|आईडी/i;
const OTHER_NUMBER_LABEL =
  /\b(a\/c|acc(oun)?t|mobile|phone|call|helpline|consumer|customer|order|invoice|bill|aadhaar|card|policy|merchant|wallet|to|from|beneficiary)\b|खाता|मोबाइल/i;
const APP_LABEL = /\b(google|phonepe|paytm|amazon|cred|navi|mobikwik|whatsapp|order|merchant|wallet|app)\b/i;

const RANKS = { excluded: 0, unlabelled: 1, generic: 2, network: 3 };

function rankLabel(label: string): number | undefined {
  if (NETWORK_LABEL.test(label)) {
    return RANKS.network;
  }
  if (GENERIC_LABEL.test(label)) {
    return APP_LABEL.test(label) ? RANKS.excluded : RANKS.generic;
  }
  return OTHER_NUMBER_LABEL.test(label) ? RANKS.excluded : undefined;
}

/** Returns the 12 digits that start `digitRun`, joining the line below if the number wraps. */
function joinDigits(lines: Line[], line: Line, digitRun: string): string | null {
  const wrappedText = line.text.endsWith(digitRun) ? (findLineBelow(lines, line, 1)?.text ?? '') : '';
  const groups = `${digitRun} ${/^[\d ]+$/.test(wrappedText) ? wrappedText : ''}`.trim().split(' ');
  const digits = groups.join('');
  if (digits.length === REFERENCE_LENGTH) {
    return digits;
  }
  // The digits that follow belong to another column, unless they are a second 12-digit number.
  const [first = '', second = ''] = groups;
  return first.length === REFERENCE_LENGTH && second.length !== REFERENCE_LENGTH ? first : null;
}

function rankReference(lines: Line[], line: Line, digits: string, valueIndex: number): number {
  const rank = findLabels(lines, line, valueIndex)
    .map(rankLabel)
    .find(labelRank => labelRank !== undefined);
  if (rank !== undefined) {
    return rank;
  }
  const labelLines = lines.filter(other => NETWORK_LABEL.test(other.text));
  if (labelLines.length > 0) {
    // A label that wraps is neither in the row of its value nor directly above it.
    const isNearLabel = labelLines.some(label => !/\d{4}/.test(label.text) && isStacked(label, line));
    return isNearLabel ? RANKS.unlabelled : RANKS.excluded;
  }
  const lineAbove = findLineAbove(lines, line);
  const sectionLabels = lineAbove ? findLabels(lines, lineAbove, lineAbove.text.length) : [];
  const isOtherNumber =
    !/^(?:[^\d]*:)?[\d ]+$/.test(line.text) ||
    PHONE_NUMBER.test(digits) ||
    sectionLabels.some(label => OTHER_NUMBER_LABEL.test(label));
  return isOtherNumber ? RANKS.excluded : RANKS.unlabelled;
}

export function hasReferenceLabel(lines: Line[]): boolean {
  return lines.some(line => NETWORK_LABEL.test(line.text) || /^(transaction|txn) id\b/i.test(line.text));
}

/** Returns the 12-digit number with the most specific label, or null if different numbers tie. */
export function findReferenceId(lines: Line[]): string | null {
  const candidates = lines.flatMap(line =>
    [...line.text.matchAll(DIGIT_RUN)].flatMap(match => {
      const digits = joinDigits(lines, line, match[1] ?? '');
      return digits === null
        ? []
        : [{ digits, rank: rankReference(lines, line, digits, match.index + match[0].search(/\d/)) }];
    }),
  );
  // Next to an unreadable UTR, a plain "Transaction ID" is the app's own.
  const minRank =
    lines.some(line => /\b(UTR|RRN)\b/.test(line.text)) && candidates.some(({ rank }) => rank === RANKS.generic)
      ? RANKS.network
      : RANKS.unlabelled;
  const bestRank = Math.max(minRank, ...candidates.map(candidate => candidate.rank));
  const [first, ...others] = candidates.filter(candidate => candidate.rank === bestRank);
  return first && others.every(other => other.digits === first.digits) ? first.digits : null;
}
