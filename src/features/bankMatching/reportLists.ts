import sortBy from 'lodash/sortBy';
import type { Match, MatchReport, ParsedCredit, Proof, ProofWithoutCredit } from '../../api';

export const LIST_NAMES = ['matches', 'amountMismatches', 'proofsWithoutCredit', 'creditsWithoutProof'] as const;
export type ListName = (typeof LIST_NAMES)[number];

export interface UnmatchedCredit {
  credit: ParsedCredit;
  creditIndex: number;
  likelyProof: Proof | null;
}

export type ReportItem = { key: string; amountPaise: number } & (
  | { list: 'matches'; proof: Proof; obstacle: Match['obstacle'] }
  | { list: 'amountMismatches'; proof: Proof; credit: ParsedCredit }
  | ({ list: 'proofsWithoutCredit' } & ProofWithoutCredit)
  | ({ list: 'creditsWithoutProof' } & UnmatchedCredit)
);

export type ReportLists = { [Name in ListName]: Extract<ReportItem, { list: Name }>[] };

/** Each list starts with what needs the admin most: a blocked match, a verified proof, a credit with a likely proof. */
export function buildLists(report: MatchReport | undefined, credits: ParsedCredit[]): ReportLists {
  const { matches = [], amountMismatches = [], proofsWithoutCredit = [], creditsWithoutProof = [] } = report ?? {};
  const toProofFields = (proof: Proof) => ({ key: proof.id, amountPaise: proof.amountPaise, proof });
  return {
    matches: sortBy(matches, match => !match.obstacle).map(({ proof, obstacle }) => ({
      list: 'matches',
      ...toProofFields(proof),
      obstacle,
    })),
    amountMismatches: amountMismatches.map(({ proof, creditIndex }) => ({
      list: 'amountMismatches',
      ...toProofFields(proof),
      credit: credits[creditIndex]!,
    })),
    proofsWithoutCredit: sortBy(proofsWithoutCredit, item => item.proof.status !== 'verified').map(item => ({
      list: 'proofsWithoutCredit',
      ...toProofFields(item.proof),
      reason: item.reason,
    })),
    creditsWithoutProof: sortBy(creditsWithoutProof, item => !item.likelyProof).map(item => {
      const credit = credits[item.creditIndex]!;
      return {
        list: 'creditsWithoutProof',
        key: `${item.creditIndex}`,
        amountPaise: credit.amountPaise,
        credit,
        ...item,
      };
    }),
  };
}

/** The verified proofs whose amount the bank did not receive. */
export function countUnbackedProofs(lists: ReportLists, name: 'amountMismatches' | 'proofsWithoutCredit'): number {
  return lists[name].filter(({ proof }) => proof.status === 'verified').length;
}
