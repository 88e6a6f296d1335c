import { QueryClient } from '@tanstack/react-query';
import { findCachedPayment } from './findCachedPayment';

const ROW = { id: 'p1', status: 'submitted', submittedBy: 'u1', payerDisplayName: 'Sunita Devi', imageKey: 'k1' };
const IMAGE = { key: 'k1', url: '/full', thumbnailUrl: '/thumbnail' };

/** Later entries are more recent. */
function createCache(...entries) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  entries.forEach((data, index) => queryClient.setQueryData(['org', index], data, { updatedAt: index + 1 }));
  return queryClient;
}

const toPages = item => ({ pages: [{ items: [item] }] });

test('the most recent row wins, with the image of an older one', () => {
  const cache = createCache(toPages({ ...ROW, image: IMAGE }), { recentPayments: [{ ...ROW, status: 'verified' }] });

  expect(findCachedPayment(cache, 'org', 'p1').payment).toMatchObject({ status: 'verified', image: IMAGE });
});

test('an image that an edit replaced is not shown', () => {
  const cache = createCache(toPages({ ...ROW, image: IMAGE }), { recentPayments: [{ ...ROW, imageKey: 'k2' }] });

  expect(findCachedPayment(cache, 'org', 'p1').payment.image).toBeUndefined();
});

test('a transaction is a verified payment', () => {
  const occurredAt = '2027-01-09T13:12:00Z';
  const cache = createCache(toPages({ paymentId: 'p1', isReversal: false, payerDisplayName: null, occurredAt }));

  expect(findCachedPayment(cache, 'org', 'p1').payment).toMatchObject({ status: 'verified', paidAt: occurredAt });
});

test('the rows of another organization are ignored', () => {
  expect(findCachedPayment(createCache(toPages(ROW)), 'other', 'p1')).toBeNull();
});
