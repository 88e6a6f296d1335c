import { answerSameNames } from './answerSameNames';

const TARA = { userId: 'tara', name: 'Tara Bai' };
const REKHA = { userId: 'rekha', name: 'Rekha Kale' };

test('pairs a row with the candidate of the same name', () => {
  expect(answerSameNames([{ rowNumber: 2, name: 'TARA BAI', candidates: [REKHA, TARA] }])).toEqual({ 2: 'tara' });
});

test('skips a row without a candidate of its name', () => {
  expect(answerSameNames([{ rowNumber: 2, name: 'Tara', candidates: [TARA] }])).toEqual({});
});

test('skips a row that has two candidates of its name', () => {
  const candidates = [TARA, { ...TARA, userId: 'other' }];

  expect(answerSameNames([{ rowNumber: 2, name: 'Tara Bai', candidates }])).toEqual({});
});

test('skips rows that share a name', () => {
  expect(answerSameNames([2, 3].map(rowNumber => ({ rowNumber, name: 'Tara Bai', candidates: [TARA] })))).toEqual({});
});
