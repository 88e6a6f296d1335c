import type { CollectionFigures, LoansReport } from '../../api';

export const MISSING_FIGURE = '–';

/** Rounds down, so that 100% means that nothing is missing. */
export function formatPercent(part: number, whole: number): string {
  return whole > 0 ? `${Math.floor((part * 100) / whole)}%` : MISSING_FIGURE;
}

/** Rounds up, so that 0% means that no loan is at risk. */
export function formatRiskPercent({ atRiskPaise, outstandingPaise }: LoansReport): string {
  return outstandingPaise > 0 ? `${Math.ceil((atRiskPaise * 100) / outstandingPaise)}%` : MISSING_FIGURE;
}

export const getPayablePaise = ({ duePaise, waivedPaise }: CollectionFigures): number => duePaise - waivedPaise;

export const getSurplusTerm = (surplusPaise: number): 'surplus' | 'deficit' =>
  surplusPaise < 0 ? 'deficit' : 'surplus';
