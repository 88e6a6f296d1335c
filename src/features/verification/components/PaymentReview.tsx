import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentListItem } from '../../../api';
import { useIsConnected } from '../../../lib/useIsConnected';
import { useActiveMembership } from '../../../session';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import {
  Button,
  ErrorNotice,
  Header,
  Notice,
  QueryView,
  Row,
  Screen,
  Text,
  useFormat,
  useIsLargeText,
} from '../../../ui';
import { getPaymentQuery } from '../../payments';
import { DecisionButtons } from './DecisionButtons';
import { ProofCard } from './ProofCard';
import { ReviewNotices } from './ReviewNotices';
import { Settlement } from './Settlement';

interface PaymentReviewProps {
  row: PaymentListItem;
  position: string;
  isNewlyShown: boolean;
  onSkip: (() => void) | undefined;
}

export function PaymentReview({ row, position, isNewlyShown, onSkip }: PaymentReviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const isLargeText = useIsLargeText();
  const {
    data: detail,
    error,
    dataUpdatedAt,
    refetch,
  } = useQuery(getPaymentQuery(useActiveMembership().orgId, row.id));
  const positionText = (
    <Text variant="secondary" color="secondaryText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {position}
    </Text>
  );
  const queueButtons = onSkip && (
    <Row $wrap $justify="space-between">
      <Button
        isCompact
        variant="text"
        label={t('verification.batch.title')}
        onPress={() => navigation.navigate('VerifyBatch')}
      />
      <Button isCompact variant="text" label={t('verification.skip')} onPress={onSkip} />
    </Row>
  );
  const footer = (
    <>
      {!isLargeText && queueButtons}
      {detail?.status === 'submitted' ? (
        <DecisionButtons payment={detail} isDisabled={isNewlyShown} />
      ) : (
        // Without it, Skip would be where Verify appears once the detail has loaded.
        <Button
          isDisabled
          label={t('verification.verifyAmount', { amount: formatMoney(row.amountPaise) })}
          onPress={refetch}
        />
      )}
    </>
  );
  return (
    <Screen header={<Header title={t('verification.queueTitle')} trailing={positionText} />} footer={footer}>
      <QueryView query={{ data: detail ?? row, error, dataUpdatedAt, refetch }}>
        {payment => (
          <>
            {detail ? <ReviewNotices payment={detail} /> : <MissingDetailNotice error={error} onRetry={refetch} />}
            <ProofCard payment={payment} />
            {detail && <Settlement payment={detail} />}
            {isLargeText && queueButtons}
            <Button
              variant="text"
              icon="bank-check"
              label={t('bankMatching.open')}
              onPress={() => navigation.navigate('BankMatching')}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function MissingDetailNotice({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return useIsConnected() ? (
    <ErrorNotice error={error} action={{ label: t('common.retry'), onPress: onRetry }} />
  ) : (
    <Notice tone="info" icon="cloud-off-outline" message={t('verification.offlineQueue')} />
  );
}
