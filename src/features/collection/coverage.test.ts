import { addQueuedPayments } from './coverage';
import { getPayablePaise } from './sheet';

const MEMBER = { openPaise: 1700_00, savingsPaise: 500_00, loanPaise: 1100_00, submittedPaise: 0, coveredPaise: 0 };
const CONTRACTS = [{ id: 'loan', openPaise: 1100_00 }];

test.each([
  [[], 0],
  [['loan'], 600_00],
  [['savings'], 1200_00],
  [['fine', 'loan'], 500_00],
])('a queued ₹2,000 for %j leaves %d paise to collect', (allocationTargets, expectedPaise) => {
  const member = addQueuedPayments(MEMBER, [{ amountPaise: 2000_00, allocationTargets }], CONTRACTS);

  expect(getPayablePaise(member)).toBe(expectedPaise);
});

test('a sheet that an earlier version cached counts its submitted payments', () => {
  expect(getPayablePaise(addQueuedPayments({ openPaise: 300_00, submittedPaise: 100_00 }, [], []))).toBe(200_00);
});
