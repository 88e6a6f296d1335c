import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { DueSummary } from '../../../api';
import { type AllocationTarget, matchesTargets } from '../../dues';

type OpenDue = Pick<DueSummary, 'category' | 'contractId' | 'openPaise'>;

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
  targets: AllocationTarget[],
): SettlementPreview<Due> {
  const dues = openDues.filter(due => matchesTargets(targets, due));
  const differencePaise = amountPaise - sumBy(dues, due => due.openPaise);
  return { dues, shortfallPaise: Math.max(0, -differencePaise), excessPaise: Math.max(0, differencePaise) };
}

/** Moves the candidates that equal an open due, or the total of all, to the front. */
export function rankAmountCandidates(candidatesPaise: number[], dues: OpenDue[]): number[] {
  const owedPaise = [...dues.map(due => due.openPaise), sumBy(dues, due => due.openPaise)];
  return sortBy(candidatesPaise, paise => !owedPaise.includes(paise));
}
