import type { Feature } from '../../sync';
import { getQueueQuery } from '../payments';
import { ComparePaymentsScreen } from './screens/ComparePaymentsScreen';
import { PaymentDetailScreen } from './screens/PaymentDetailScreen';
import { VerifyBatchScreen } from './screens/VerifyBatchScreen';
import { VerifyQueueScreen } from './screens/VerifyQueueScreen';

export { useVerifyPayments } from './api';

export const verificationFeature: Feature = {
  screens: {
    member: { PaymentDetail: PaymentDetailScreen },
    admin: { VerifyQueue: VerifyQueueScreen, VerifyBatch: VerifyBatchScreen, ComparePayments: ComparePaymentsScreen },
  },
  prefetch: async (queryClient, { orgId, isAdmin }) => isAdmin && queryClient.infiniteQuery(getQueueQuery(orgId)),
};
