import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CashEntryDetail } from '../../../api';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import {
  AmountText,
  Button,
  Card,
  Column,
  Detail,
  Header,
  IconTile,
  Pill,
  QueryView,
  ReasonDialog,
  Screen,
  Text,
  Timeline,
  type TimelineStep,
  useFormat,
  useToast,
} from '../../../ui';
import { getEntryQuery, useReverseEntry } from '../api';
import { KIND_ICONS } from '../entryKinds';

export function CashEntryScreen({ route }: ScreenProps<'CashEntry'>): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(getEntryQuery(useActiveMembership().orgId, route.params.entryId));
  const [isReversing, setIsReversing] = useState(false);
  return (
    <Screen header={<Header title={t('cashbook.detail.title')} />}>
      <QueryView query={query}>
        {entry => (
          <>
            <EntryOverview entry={entry} />
            <EntryTimeline entry={entry} />
            {!entry.reversedAt && (
              <Button
                variant="danger"
                icon="undo-variant"
                label={t('cashbook.reversal.open')}
                onPress={() => setIsReversing(true)}
              />
            )}
            {isReversing && <ReversalDialog entry={entry} onClose={() => setIsReversing(false)} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function EntryOverview({ entry }: { entry: CashEntryDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const { kind, account, head } = entry;
  return (
    <>
      <Column $align="center" $gap="sm">
        <IconTile isRound size={60} {...KIND_ICONS[kind]} {...(entry.reversedAt && { tone: 'neutral' })} />
        <AmountText variant="headline">{formatMoney(entry.amountPaise)}</AmountText>
        <Text color="secondaryText">{t(`cashbook.kind.${kind}`)}</Text>
        {entry.reversedAt && <Pill label={t('payments.status.reversed')} tone="neutral" />}
      </Column>
      <Card $gap="md">
        <Detail label={t('cashbook.member')} value={entry.memberName} />
        {account && kind !== 'opening_savings' && (
          <Detail
            label={t(`cashbook.form.accountLabel.${kind}`)}
            value={t(`cashbook.${kind === 'transfer' ? 'transfer' : 'account'}.${account}`)}
          />
        )}
        <Detail label={t('cashbook.headLabel')} value={head && t(`cashbook.head.${head}`)} />
        <Detail label={t('cashbook.date')} value={formatDate(entry.occurredAt)} />
        <Detail label={t('dues.note')} value={entry.note} />
      </Card>
    </>
  );
}

function EntryTimeline({ entry }: { entry: CashEntryDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const steps: TimelineStep[] = [
    {
      title: t('cashbook.detail.created', { name: entry.creatorName }),
      subtitle: formatDateTime(entry.createdAt),
      tone: 'primary',
    },
  ];
  if (entry.reversedAt) {
    steps.push({
      title: t('cashbook.detail.reversed', { name: entry.reverserName ?? t('common.role.admin') }),
      subtitle: `${formatDateTime(entry.reversedAt)} · ${entry.reason}`,
      tone: 'danger',
    });
  }
  return <Timeline steps={steps} />;
}

function ReversalDialog({ entry, onClose }: { entry: CashEntryDetail; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const reverseEntry = useReverseEntry(useActiveMembership().orgId, entry.id);
  const amount = useFormat().formatMoney(entry.amountPaise);
  return (
    <ReasonDialog
      isDestructive
      title={t('cashbook.reversal.title', { amount })}
      message={t('cashbook.reversal.message')}
      confirmLabel={t('cashbook.reversal.confirm', { amount })}
      suggestions={[t('cashbook.reversal.wrongAmount'), t('cashbook.reversal.duplicate')]}
      onConfirm={async reason => {
        await reverseEntry.mutateAsync(reason);
        toast.showSuccess(t('cashbook.reversal.done'));
      }}
      onClose={onClose}
    />
  );
}
