import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import {
  createPayment,
  getPayment,
  listPayments,
  type ListPaymentsData,
  type PaymentCreate,
  readData,
  type SubmittedPayment,
} from '../../api';
import { cursorPaging, type Operation } from '../../sync';

export type PaymentFilter = Omit<NonNullable<ListPaymentsData['query']>, 'cursor'>;

export const getPaymentsQuery = (orgId: string, filter: PaymentFilter = {}) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [orgId, 'payments', filter],
    queryFn: ({ pageParam }) => readData(listPayments({ path: { orgId }, query: { ...filter, cursor: pageParam } })),
    meta: { resources: ['payment'] },
  });

export const getPaymentQuery = (orgId: string, id: string) =>
  queryOptions({
    queryKey: [orgId, 'payment', id],
    queryFn: () => readData(getPayment({ path: { orgId, id } })),
    meta: { resources: ['payment', 'due'] },
  });

export interface PaymentPayload {
  orgId: string;
  body: Omit<PaymentCreate, 'imageKey'>;
}

export const createPaymentOperation: Operation<PaymentPayload, SubmittedPayment> = {
  name: 'payment.create',
  resources: ['payment'],
  send: ({ orgId, body }, imageKey) => readData(createPayment({ path: { orgId }, body: { ...body, imageKey } })),
  describe: ({ body }, t) => ({ title: t('payments.unsyncedPayment'), amountPaise: body.amountPaise }),
};
