import { stripIcons, type Line } from './layout';

export type Outcome = 'success' | 'failed' | 'pending';

const FIGURE = String.raw`(?:rs\.? ?|inr ?|\S ?)?\d[\d,.]*`;
const SUBJECT = String.raw`(?:(?:your|the|upi|imps|neft|rtgs|funds?|money|amount|payment|transaction|txn|transfer|status|request|of|has|have|been|is|was|you|you've|${FIGURE})[ :-]+){0,7}`;
// A status is a whole line, apart from a party, a time or an amount. That excludes small print and notes.
const TAIL = String.raw`(?:\W*$| (?:to|from|on|at|by|via|in \d|due to)\b| ?[•·|,.!-] | ${FIGURE}(?:$| to | from ))`;

function buildStatusPattern(english: string, other: string): RegExp {
  return new RegExp(`^${SUBJECT}(?:${english})${TAIL}|${other}`, 'i');
}

/** In order of precedence: a failed receipt can also say "Paid to". */
const STATUS_PATTERNS: [Outcome, RegExp][] = [
  [
    'failed',
    buildStatusPattern(
      "fai[li1]ed|failure|unsuccessful|declined|rejected|cancell?ed|reversed|refunded|timed out|not (?:successful|completed|sent|debited|been debited)|(?:could ?n[o']t|did ?n[o']t) (?:be \\w+|go through)",
      String.raw`^(?:\S+ ){0,3}(?:असफल|विफल|फेल|रद्द|नहीं हुआ|नहीं हो सका)(?: \S+){0,2}$`,
    ),
  ],
  [
    'pending',
    buildStatusPattern(
      'pending|processing(?: (?:your )?(?:payment|transaction))?|(?:in|under) ?(?:progress|process)|being processed|on hold|(?:awaiting|waiting for) [a-z ]+',
      String.raw`^(?:\S+ ){0,3}(?:लंबित|पेंडिंग|प्रक्रिया में|प्रगति (?:पर|में)|प्रोसेस हो)(?: \S+){0,2}$`,
    ),
  ],
  [
    'success',
    buildStatusPattern(
      '(?:successfully )?(?:paid|sent|received|transferred|completed?|processed)(?: successfully| securely)?|success(?:fu[li1]+)?|(?:debited|credited) successfully',
      String.raw`^(?:payment|transaction|transfer) done|^(?:\S+ ){0,4}(?:सफल|भुगतान किया|भुगतान हो गया|पूरा हुआ|पूरा हो गया|प्राप्त|भेजे गए|भेजा गया)`,
    ),
  ],
];

// "Paid via" and "Sent from" name the app or the account, whatever the outcome.
const ACCOUNT_LABEL = /^(?:paid|sent) (?:via|from|by)\b/i;

export function findOutcome(lines: Line[]): Outcome | null {
  const texts = lines.map(line => stripIcons(line.text)).filter(text => !ACCOUNT_LABEL.test(text));
  return STATUS_PATTERNS.find(([, pattern]) => texts.some(text => pattern.test(text)))?.[0] ?? null;
}
