import { i18n } from '../../i18n';
import { getDueState, getDueTimingText } from './describeDue';

const TODAY = '2027-01-15';
const DUE = { debtorUserId: 'a', dueDate: null, openPaise: 700, settledPaise: 0, waivedPaise: 0 };

test.each([
  [{}, 'open'],
  [{ dueDate: TODAY }, 'open'],
  [{ dueDate: '2027-01-14', settledPaise: 300 }, 'overdue'],
  [{ settledPaise: 300 }, 'partly_paid'],
  [{ dueDate: '2027-01-14', openPaise: 0 }, 'paid'],
  [{ openPaise: 0, waivedPaise: 700 }, 'waived'],
  [{ openPaise: 0, waivedPaise: 700, debtorUserId: null }, 'cancelled'],
])('the state of %j is %s', (fields, expected) => {
  expect(getDueState({ ...DUE, ...fields }, TODAY)).toBe(expected);
});

test('a paid due shows when it was paid, not when it was due', () => {
  const due = { ...DUE, openPaise: 0, dueDate: '2026-11-15', settledAt: '2026-11-08T05:00:00Z' };

  expect(getDueTimingText(i18n.t, { formatShortDate: date => date.slice(0, 10) }, due)).toBe('paid 2026-11-08');
});
