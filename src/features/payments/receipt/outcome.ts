import { FIGURE_PATTERN } from './figures';
import { stripIcons, type Line } from './layout';

export type Outcome = 'success' | 'failed' | 'pending';

const SUBJECT = String.raw`(?:(?:oops|sorry|yay|your|this|the|upi|imps|neft|rtgs|funds?|money|amount|payment|transaction|txn|transfer|status|request|of|has|have|been|is|was|still|you|you've|${FIGURE_PATTERN})[ :!,-]+){0,7}`;
// A status is a whole line, apart from a party, a time or an amount. That excludes small print and notes.
const TAIL = String.raw`(?:\W*$| (?:to|from|on|at|by|via|in \d|due to)\b| ?[^\w\s,] |,? ${FIGURE_PATTERN}(?:$| to | from |:| [a-z]{3,9},? \d))`;

function buildStatusPattern(english: string, other: string): RegExp {
  return new RegExp(`^${SUBJECT}(?:${english})${TAIL}|${other}`, 'i');
}

/** In order of precedence: a failed receipt can also say "Paid to", and a successful one "Initiated". */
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
      String.raw`^(?:payment|transaction|transfer) done|^you (?:paid|sent) | (?:paid|sent) you$|^${FIGURE_PATTERN} (?:is |was |has been )?(?:debited|credited) |(?:debited|credited) (?:by|for|with)(?: ${FIGURE_PATTERN}|$)|^(?:\S+ ){0,4}(?:सफल|भुगतान किया|भुगतान हो गया|पूरा हुआ|पूरा हो गया|प्राप्त|भेजे गए|भेजा गया)`,
    ),
  ],
  ['pending', buildStatusPattern('initiated|submitted|scheduled', '^भुगतान शुरू')],
];

// "Paid via" and "Sent from" name the app or the account, whatever the outcome.
const ACCOUNT_LABEL = /^(?:paid|sent) (?:via|from|by)\b/i;

export function findOutcome(lines: Line[]): Outcome | null {
  const texts = lines.map(line => stripIcons(line.text)).filter(text => !ACCOUNT_LABEL.test(text));
  return STATUS_PATTERNS.find(([, pattern]) => texts.some(text => pattern.test(text)))?.[0] ?? null;
}
