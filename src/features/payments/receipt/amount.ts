import { findCandidates, LABELLED_PROMINENCE, type Candidate } from './amountCandidates';
import { findLineAbove, findLineBelow, type Line } from './layout';
import { findSpelledAmount } from './spelledAmount';

export interface Amount {
  amountPaise: number | null;
  amountCandidatesPaise: number[] | null;
}

const MAX_CANDIDATE_COUNT = 4;
const ALTERNATIVE_PROMINENCE_RATIO = 0.85;

function areCopies(first: Candidate, second: Candidate): boolean {
  return first.readingsPaise.some(paise => second.readingsPaise.includes(paise));
}

/** Returns the candidates that look least like an advertisement, the most prominent first. */
function rankCandidates(candidates: Candidate[]): Candidate[] {
  const eligible = candidates.filter(candidate => candidate.prominence > 0 || hasCopy(candidate, candidates));
  const preferred = eligible.filter(candidate => !candidate.isPossibleAdvertisement);
  return (preferred.some(candidate => candidate.prominence >= 1) ? preferred : eligible).sort(
    (first, second) => second.prominence - first.prominence,
  );
}

function hasCopy(candidate: Candidate, candidates: Candidate[]): boolean {
  return candidates.some(other => other.line !== candidate.line && areCopies(candidate, other));
}

/** A different amount competes with `best` if it is about as large, or is signed and comes first or is repeated. */
function isAlternative(best: Candidate, other: Candidate, others: Candidate[]): boolean {
  const isSupported = other.line.top < best.line.top || (hasCopy(other, others) && !hasCopy(best, others));
  return (
    !areCopies(best, other) &&
    (other.prominence >= best.prominence * ALTERNATIVE_PROMINENCE_RATIO ||
      (isSupported && other.hasCurrencySign && best.prominence < LABELLED_PROMINENCE))
  );
}

/** A centered amount whose ₹ was dropped is off center by half a character, so a centered one still has its sign. */
function isCentered(lines: Line[], line: Line): boolean {
  return [findLineAbove(lines, line), findLineBelow(lines, line)].some(
    neighbor => neighbor && Math.abs(neighbor.left + neighbor.right - line.left - line.right) < line.height / 4,
  );
}

/** Returns the readings of `candidate` that agree with its copies and, if several do, with digit grouping. */
function resolveReadings(lines: Line[], candidate: Candidate, copies: Candidate[]): number[] {
  const sharedPaise = candidate.readingsPaise.filter(paise => copies.every(copy => copy.readingsPaise.includes(paise)));
  if (sharedPaise.length === 0) {
    return candidate.readingsPaise;
  }
  if (candidate.isUngroupedDecimal && !isCentered(lines, candidate.line)) {
    return sharedPaise;
  }
  const likelyPaise = sharedPaise.filter(paise => copies.some(copy => copy.likelyPaise.includes(paise)));
  return likelyPaise.length > 0 ? likelyPaise : sharedPaise;
}

function findPossibleAmounts(lines: Line[]): number[] {
  const candidates = findCandidates(lines);
  const wordsPaise = findSpelledAmount(lines);
  const [best, ...others] = rankCandidates(candidates);
  if (wordsPaise !== null && (!best || candidates.some(candidate => candidate.readingsPaise.includes(wordsPaise)))) {
    return [wordsPaise];
  }
  if (!best) {
    return [];
  }
  const copies = candidates.filter(candidate => areCopies(best, candidate));
  const alternatives = others.filter(other => isAlternative(best, other, others));
  return [
    ...resolveReadings(lines, best, copies),
    ...(wordsPaise === null ? [] : [wordsPaise]),
    ...alternatives.flatMap(alternative => alternative.likelyPaise),
  ];
}

export function findAmount(lines: Line[]): Amount {
  const amountsPaise = [...new Set(findPossibleAmounts(lines))].slice(0, MAX_CANDIDATE_COUNT);
  return amountsPaise.length > 1
    ? { amountPaise: null, amountCandidatesPaise: amountsPaise }
    : { amountPaise: amountsPaise[0] ?? null, amountCandidatesPaise: null };
}
