import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import {
  createPayment,
  getPayment,
  listPayments,
  type ListPaymentsData,
  type PaymentCreate,
  type PaymentUpdate,
  readData,
  type SubmittedPayment,
  updatePayment,
} from '../../api';
import type { Navigation } from '../../lib/routes';
import { cursorPaging, type Operation, type OutboxItem } from '../../sync';
import { LEDGER_RESOURCES } from '../dues';

export type PaymentFilter = Omit<NonNullable<ListPaymentsData['query']>, 'cursor'>;

export const getPaymentsQuery = (orgId: string, filter: PaymentFilter = {}) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [orgId, 'payments', filter],
    queryFn: ({ pageParam }) => readData(listPayments({ path: { orgId }, query: { ...filter, cursor: pageParam } })),
    meta: { resources: LEDGER_RESOURCES, isTransient: Boolean(filter.search) },
  });

export const getQueueQuery = (orgId: string) => getPaymentsQuery(orgId, { status: 'submitted', order: 'oldest' });

export const getPaymentQuery = (orgId: string, id: string) =>
  queryOptions({
    queryKey: [orgId, 'payment', id],
    queryFn: () => readData(getPayment({ path: { orgId, id } })),
    meta: { resources: LEDGER_RESOURCES },
  });

export interface PaymentPayload {
  orgId: string;
  body: Omit<PaymentCreate, 'imageKey'>;
}

/** `body.imageKey` is the stored image to keep. An image of the Outbox item replaces it. */
export interface PaymentEditPayload {
  orgId: string;
  id: string;
  body: PaymentUpdate;
}

function openEditor(navigation: Navigation, item: OutboxItem): void {
  navigation.navigate('UploadPayment', { failedItemId: item.id });
}

export const createPaymentOperation: Operation<PaymentPayload, SubmittedPayment> = {
  name: 'payment.create',
  resources: ['payment'],
  send: ({ orgId, body }, imageKey) => readData(createPayment({ path: { orgId }, body: { ...body, imageKey } })),
  describe: ({ body }, t) => ({
    title: body.payerName ? t('payments.unsyncedPaymentOf', { name: body.payerName }) : t('payments.unsyncedPayment'),
    amountPaise: body.amountPaise,
  }),
  openEditor,
};

export const updatePaymentOperation: Operation<PaymentEditPayload, SubmittedPayment> = {
  name: 'payment.update',
  resources: ['payment'],
  send: ({ orgId, id, body }, imageKey) =>
    readData(updatePayment({ path: { orgId, id }, body: { ...body, imageKey: imageKey ?? body.imageKey } })),
  describe: ({ body }, t) => ({ title: t('payments.unsyncedEdit'), amountPaise: body.amountPaise }),
  openEditor,
};
