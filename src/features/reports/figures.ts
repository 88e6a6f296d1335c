import type { CollectionFigures } from '../../api';

export const MISSING_FIGURE = '–';

/** Rounds down, so that 100% means that nothing is missing. */
export function formatPercent(part: number, whole: number): string {
  return whole > 0 ? `${Math.floor((part * 100) / whole)}%` : MISSING_FIGURE;
}

export const getPayablePaise = ({ duePaise, waivedPaise }: CollectionFigures): number => duePaise - waivedPaise;

export const getSurplusTerm = (surplusPaise: number): 'surplus' | 'deficit' =>
  surplusPaise < 0 ? 'deficit' : 'surplus';
