import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline, useUnsyncedItems } from '../../../sync';
import { Button, ErrorNotice, Notice, Text, useFormat } from '../../../ui';
import { useVerifyPayments } from '../../verification';
import { getCollectedPaise } from '../batch';
import type { CollectionStore, SavedCollection } from '../collectionStore';

// The version of a payment that nobody has changed since this sheet created it.
const FIRST_VERSION = 1;

interface BatchVerificationProps {
  store: CollectionStore;
  collection: SavedCollection;
}

/** The next step for a saved batch: wait for it to sync, correct what was refused, or verify it. */
export function BatchVerification({ store, collection }: BatchVerificationProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const isOnline = useIsOnline();
  const { batch, skippedCount } = collection;
  const { mutateAsync: verifyPayments } = useVerifyPayments();
  const verification = useMutation({
    async mutationFn() {
      const results = await verifyPayments(batch.payments.map(({ id }) => ({ id, version: FIRST_VERSION })));
      // The summary may have been closed meanwhile, and a new sheet started.
      if (store.state.getState() === collection) {
        const unverifiedResults = results.filter(({ outcome }) => outcome !== 'verified');
        await store.replaceCollection({ ...collection, skippedCount: unverifiedResults.length });
      }
    },
  });
  const recordIds = new Set([batch.meeting?.id, batch.fine?.id, ...batch.payments.map(({ id }) => id)]);
  const unsentItems = useUnsyncedItems().filter(item => recordIds.has(item.recordId));
  const failedCount = unsentItems.filter(item => item.isFailed).length;

  if (unsentItems.length > failedCount) {
    return (
      <Notice
        tone="info"
        icon="cloud-upload-outline"
        message={t(isOnline ? 'collection.sending' : 'collection.savedOffline')}
      />
    );
  }
  return (
    <>
      {failedCount > 0 && (
        <Notice
          tone="danger"
          message={t('collection.failed', { count: failedCount })}
          action={{ label: t('collection.review'), onPress: () => navigation.navigate('UnsyncedItems') }}
        />
      )}
      {skippedCount === 0 && <Notice tone="success" message={t('collection.allVerified')} />}
      {skippedCount ? (
        <Notice
          tone="warning"
          message={t('collection.skipped', { count: skippedCount })}
          action={{ label: t('collection.review'), onPress: () => navigation.navigate('VerifyQueue') }}
        />
      ) : null}
      <ErrorNotice error={verification.error} />
      {skippedCount === undefined && batch.payments.length > 0 && (
        <>
          <Text variant="secondary" color="secondaryText" align="center">
            {t('collection.verificationHint')}
          </Text>
          <Button
            label={t('collection.verifyPayments', {
              count: batch.payments.length,
              amount: formatMoney(getCollectedPaise(batch)),
            })}
            isBusy={verification.isPending}
            onPress={() => verification.mutate()}
          />
        </>
      )}
    </>
  );
}
