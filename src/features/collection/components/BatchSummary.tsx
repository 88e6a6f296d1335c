import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../../lib/dates';
import { useServices } from '../../../services';
import { useActiveMembership } from '../../../session';
import { useOutbox } from '../../../sync';
import {
  Avatar,
  Button,
  Column,
  ErrorNotice,
  type Figure,
  Header,
  ItemRow,
  PagedList,
  Row,
  Screen,
  SummaryCard,
  toLocalQuery,
  useFormat,
  useToast,
} from '../../../ui';
import { getCollectedPaise, listAbsentees } from '../batch';
import { type CollectionStore, NEW_COLLECTION, type SavedCollection } from '../collectionStore';
import { queueBatch } from '../queueBatch';
import type { Meeting } from '../sheet';
import { buildSummaryText } from '../summaryText';
import { AbsenteeNotice } from './AbsenteeNotice';
import { BatchVerification } from './BatchVerification';

interface BatchSummaryProps {
  store: CollectionStore;
  collection: SavedCollection;
  /** The meetings that the screen was opened for. */
  meetings: Meeting[];
}

export function BatchSummary({ store, collection, meetings }: BatchSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useServices();
  const toast = useToast();
  const format = useFormat();
  const outbox = useOutbox();
  const membership = useActiveMembership();
  const { batch } = collection;
  const isQueued = collection.stage === 'queued';
  const { mutate: startQueuing, error } = useMutation({
    async mutationFn() {
      await queueBatch(outbox, membership, batch);
      await store.replaceCollection({ stage: 'queued', batch });
    },
  });
  useEffect(() => {
    if (!isQueued) {
      startQueuing();
    }
  }, [isQueued, startQueuing]);

  const absentees = listAbsentees(batch.attendance);
  const figures: Figure[] = [{ label: t('common.tabs.Payments'), value: String(batch.payments.length) }];
  if (batch.attendance.length > 0) {
    figures.push(
      { label: t('collection.present'), value: String(batch.attendance.length - absentees.length) },
      { label: t('collection.absent'), value: String(absentees.length) },
    );
  }
  if (batch.fine) {
    figures.push({ label: t('collection.fineEach'), value: format.formatMoney(batch.fine.amountPaise) });
  }

  const shareSummary = (): Promise<void> =>
    sharing.shareText(buildSummaryText(t, format, membership.organization.name, batch)).catch(toast.showError);
  // An unclosed summary of an earlier day or another meeting is shown first; closing it opens a new sheet.
  const isPrevious =
    toCalendarDate(batch.savedAt, format.timeZone) !== format.getToday() ||
    (meetings.length > 0 && !meetings.some(({ id }) => id === batch.meeting?.id));
  const closeSummary = (): Promise<unknown> =>
    store.replaceCollection(NEW_COLLECTION).then(() => isPrevious || navigation.goBack(), toast.showError);
  const footer = isQueued ? (
    <>
      <BatchVerification store={store} collection={collection} />
      <Row $gap="md">
        <Column $fill>
          <Button variant="tonal" icon="share-variant-outline" label={t('common.share')} onPress={shareSummary} />
        </Column>
        <Column $fill>
          <Button
            variant="tonal"
            label={t(isPrevious ? 'collection.newSheet' : 'common.done')}
            onPress={closeSummary}
          />
        </Column>
      </Row>
    </>
  ) : (
    <>
      <ErrorNotice error={error} />
      <Button label={t(error ? 'common.retry' : 'collection.saving')} isBusy={!error} onPress={startQueuing} />
    </>
  );

  return (
    <Screen
      header={<Header title={t(isPrevious ? 'collection.previousSummaryTitle' : 'collection.summaryTitle')} />}
      footer={footer}
    >
      <PagedList
        query={toLocalQuery(batch.payments)}
        items={batch.payments}
        getKey={payment => payment.id}
        renderItem={({ name, amountPaise }) => (
          <ItemRow title={name} leading={<Avatar name={name} />} amount={format.formatMoney(amountPaise)} />
        )}
        header={
          <>
            <SummaryCard
              label={t('collection.cashReceived')}
              amount={format.formatMoney(getCollectedPaise(batch))}
              caption={[batch.meeting?.title, format.formatDateTime(batch.collectedAt)].filter(Boolean).join(' · ')}
              figures={figures}
            />
            <AbsenteeNotice absentees={absentees} />
          </>
        }
        empty={{
          icon: 'account-check-outline',
          title: t('collection.noCashTitle'),
          message: t('collection.noCashMessage'),
        }}
      />
    </Screen>
  );
}
