import type { Feature } from '../../sync';
import { createPaymentOperation, getPaymentsQuery } from './api';
import { PaymentsScreen } from './screens/PaymentsScreen';
import { UploadPaymentScreen } from './screens/UploadPaymentScreen';

export { createPaymentOperation, getPaymentQuery, getPaymentsQuery } from './api';
export { PaymentRow } from './components/PaymentRow';
export { formatReference, getPaymentPill, getPaymentTitle } from './describePayment';
export { type ListedPayment, useWithPendingPayments } from './pendingPayments';

export const paymentsFeature: Feature = {
  screens: { tabs: { Payments: PaymentsScreen }, member: { UploadPayment: UploadPaymentScreen } },
  operations: [createPaymentOperation],
  prefetch: (queryClient, { orgId }) => queryClient.infiniteQuery(getPaymentsQuery(orgId)),
};
