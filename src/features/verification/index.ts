import type { Feature } from '../../sync';
import { PaymentDetailScreen } from './screens/PaymentDetailScreen';
import { VerifyQueueScreen } from './screens/VerifyQueueScreen';

export { useVerifyPayments } from './api';

export const verificationFeature: Feature = {
  screens: { member: { PaymentDetail: PaymentDetailScreen }, admin: { VerifyQueue: VerifyQueueScreen } },
};
