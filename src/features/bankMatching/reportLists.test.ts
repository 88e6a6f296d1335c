import type { MatchReport } from '../../api';
import { buildLists, countUnbackedProofs } from './reportLists';

const CREDITS = [100_00, 200_00].map(amountPaise => ({
  date: '2026-12-10',
  amountPaise,
  referenceId: null,
  narration: '',
}));
const createProof = (status: string) => ({ id: status, status, amountPaise: 500_00 });
const buildFrom = (report: object) => buildLists(report as MatchReport, CREDITS);

test('lists a verified proof without a credit first, and counts it', () => {
  const lists = buildFrom({
    proofsWithoutCredit: [{ proof: createProof('submitted') }, { proof: createProof('verified') }],
  });

  expect(lists.proofsWithoutCredit.map(item => item.key)).toEqual(['verified', 'submitted']);
  expect(countUnbackedProofs(lists, 'proofsWithoutCredit')).toBe(1);
});

test('keeps a credit with its index when a likely proof moves it up', () => {
  const lists = buildFrom({
    creditsWithoutProof: [
      { creditIndex: 0, likelyProof: null },
      { creditIndex: 1, likelyProof: createProof('verified') },
    ],
  });

  expect(lists.creditsWithoutProof.map(item => [item.creditIndex, item.amountPaise])).toEqual([
    [1, 200_00],
    [0, 100_00],
  ]);
});
