import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { DueCategory, DueSummary } from '../../../api';

type OpenDue = Pick<DueSummary, 'category' | 'openPaise'>;

export interface SettlementPreview<Due> {
  /** The dues that the payment may go towards. It clears all of them unless `shortfallPaise` is positive. */
  dues: Due[];
  shortfallPaise: number;
  excessPaise: number;
}

/** States only what holds in any allocation order, which the server alone defines. */
export function previewSettlement<Due extends OpenDue>(
  amountPaise: number,
  openDues: Due[],
  targets: DueCategory[],
): SettlementPreview<Due> {
  const dues = openDues.filter(due => targets.length === 0 || targets.includes(due.category));
  const differencePaise = amountPaise - sumBy(dues, due => due.openPaise);
  return { dues, shortfallPaise: Math.max(0, -differencePaise), excessPaise: Math.max(0, differencePaise) };
}

/** Moves the candidates that equal an open due, or the total of all, to the front. */
export function rankAmountCandidates(candidatesPaise: number[], dues: OpenDue[]): number[] {
  const owedPaise = [...dues.map(due => due.openPaise), sumBy(dues, due => due.openPaise)];
  return sortBy(candidatesPaise, paise => !owedPaise.includes(paise));
}
