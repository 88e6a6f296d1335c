import { computeAdvanceSettlements, computeShares, sumShares } from './shares';

const listAmounts = shares => shares.map(share => share.amountPaise);
const createAdvance = (memberUserId, advancePaise, allocationTargets = []) => ({
  memberUserId,
  advancePaise,
  allocationTargets,
});

test('₹100 split among three gives the remainder to the first debtor', () => {
  expect(listAmounts(computeShares(['a', 'b', 'c'], 10_000, 'total'))).toEqual([3334, 3333, 3333]);
});

test.each([1, 2, 7, 25, 199])('the shares of %i debtors add up to the total', debtorCount => {
  const userIds = Array.from({ length: debtorCount }, (_, index) => String(index));
  expect(sumShares(computeShares(userIds, 999_999_999, 'total'))).toBe(999_999_999);
});

test('each debtor gets the full amount without a split', () => {
  expect(listAmounts(computeShares(['a', 'b'], 501, 'each'))).toEqual([501, 501]);
});

test("a settlement is the sum of the debtor's advances, capped at the share", () => {
  const advances = [createAdvance('a', 100), createAdvance('a', 200), createAdvance('b', 5000), createAdvance('x', 1)];
  expect(computeAdvanceSettlements(computeShares(['a', 'b', 'c'], 1000, 'each'), 'fee', advances)).toEqual([
    { userId: 'a', amountPaise: 300 },
    { userId: 'b', amountPaise: 1000 },
  ]);
});

test('an advance with targets settles only those categories', () => {
  const computeSettlements = category =>
    computeAdvanceSettlements([{ userId: 'a', amountPaise: 50 }], category, [createAdvance('a', 300, ['savings'])]);
  expect([computeSettlements('fine'), computeSettlements('savings')]).toEqual([[], [{ userId: 'a', amountPaise: 50 }]]);
});
