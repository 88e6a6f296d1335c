import { previewSettlement, rankAmountCandidates } from './settlement';

const SAVINGS = { category: 'savings', openPaise: 1000_00 };
const FINE = { category: 'fine', openPaise: 50_00 };

test.each([
  ['the exact total', 1050_00, [], { dues: [SAVINGS, FINE], shortfallPaise: 0, excessPaise: 0 }],
  ['less than the total', 1000_00, [], { dues: [SAVINGS, FINE], shortfallPaise: 50_00, excessPaise: 0 }],
  ['more than its targets', 300_00, ['fine'], { dues: [FINE], shortfallPaise: 0, excessPaise: 250_00 }],
  ['a target with no due', 300_00, ['fee'], { dues: [], shortfallPaise: 0, excessPaise: 300_00 }],
])('previews a payment of %s', (_, amountPaise, targets, expected) => {
  expect(previewSettlement(amountPaise, [SAVINGS, FINE], targets)).toEqual(expected);
});

test('candidates that equal an open due or the total come first, in their own order', () => {
  expect(rankAmountCandidates([71000_00, 1050_00, 200_00, 1000_00], [SAVINGS, FINE])).toEqual([
    1050_00, 1000_00, 71000_00, 200_00,
  ]);
});
