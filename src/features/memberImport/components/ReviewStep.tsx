import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberImportPreview } from '../../../api';
import { Button, ChipGroup, DateField, Dialog, EmptyState, ErrorNotice, Field, Notice, useFormat } from '../../../ui';
import { MANUAL_CATEGORIES } from '../../dues';
import { useUpgradeAction } from '../../settings';
import type { ImportQuery } from '../api';
import type { MemberImport } from '../useMemberImport';
import { ColumnList, IgnoredNotice } from './ColumnList';
import { IssueList } from './IssueList';
import { RowList } from './RowList';
import { FileRow, StepScreen } from './StepScreen';
import { TotalsCard } from './TotalsCard';

const MAX_NAMED_COUNT = 5;

interface ReviewStepProps {
  memberImport: MemberImport;
  preview: MemberImportPreview;
  options: ImportQuery;
  onChangeOptions(options: ImportQuery): void;
}

export function ReviewStep({ memberImport, preview, options, onChangeOptions }: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDate } = useFormat();
  const getUpgradeAction = useUpgradeAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const { commit, answers, refreshPreview, isPreviewStale } = memberImport;
  const { totals, memberLimit, absentMembers, absentCount } = preview;
  const changedCount = totals.newCount + totals.updatedCount;
  const hasAmounts = totals.savingsPaise + totals.arrearsPaise > 0;
  const absentNames = absentMembers.slice(0, MAX_NAMED_COUNT).map(member => member.name);
  const importLabel = t('memberImport.action', { count: changedCount });

  function getFooterButton(): ReactElement {
    if (changedCount === 0) {
      return <Button label={t('common.done')} onPress={navigation.goBack} />;
    }
    return memberLimit || isPreviewStale ? (
      <Button label={t('memberImport.checkAgain')} onPress={() => refreshPreview(answers)} />
    ) : (
      <Button label={importLabel} onPress={() => setIsConfirming(true)} />
    );
  }

  return (
    <StepScreen
      footer={
        <>
          <ErrorNotice error={commit.error} action={getUpgradeAction(commit.error)} />
          {getFooterButton()}
        </>
      }
    >
      <FileRow memberImport={memberImport} />
      {memberLimit && (
        <Notice
          tone="danger"
          message={t('memberImport.overLimit', {
            limit: memberLimit,
            availableCount: preview.availableCount,
            count: totals.newCount,
          })}
          action={{ label: t('settings.upgrade'), onPress: () => navigation.navigate('Plans') }}
        />
      )}
      {changedCount === 0 ? (
        <EmptyState
          tone="success"
          icon="check-all"
          title={t('memberImport.noChangeTitle')}
          message={t('memberImport.noChange')}
        />
      ) : (
        <TotalsCard label={t('memberImport.savingsToAdd')} preview={preview} />
      )}
      <IgnoredNotice preview={preview} />
      {absentCount > 0 && totals.newCount > 0 && (
        <Notice
          tone="info"
          icon="account-search-outline"
          message={t('memberImport.absent', {
            names: absentNames.join(', ') + (absentCount > MAX_NAMED_COUNT ? '…' : ''),
          })}
        />
      )}
      {hasAmounts && <OptionFields hasArrears={totals.arrearsPaise > 0} options={options} onChange={onChangeOptions} />}
      <IssueList kind="warning" issues={preview.warnings} totalCount={preview.warningCount} />
      <RowList
        preview={preview}
        onAnswer={(rowNumber, userId) => refreshPreview({ ...answers, [rowNumber]: userId })}
      />
      <ColumnList preview={preview} />
      {isConfirming && (
        <Dialog
          title={t('memberImport.confirmTitle', { count: changedCount })}
          message={t(hasAmounts ? 'memberImport.confirmAmounts' : 'memberImport.confirmMembers', {
            savings: formatMoney(totals.savingsPaise),
            arrears: formatMoney(totals.arrearsPaise),
            date: formatDate(options.asOfDate),
          })}
          confirmLabel={t('memberImport.confirm')}
          onConfirm={() => void commit.submit({ ...options, fingerprint: preview.fingerprint })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </StepScreen>
  );
}

interface OptionFieldsProps {
  hasArrears: boolean;
  options: ImportQuery;
  onChange(options: ImportQuery): void;
}

function OptionFields({ hasArrears, options, onChange }: OptionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { getToday } = useFormat();
  return (
    <>
      <DateField
        label={t('memberImport.asOfDate')}
        hint={t('memberImport.asOfDateHint')}
        minimumDate="1990-01-01"
        maximumDate={getToday()}
        value={options.asOfDate}
        onChange={asOfDate => onChange({ ...options, asOfDate })}
      />
      {hasArrears && (
        <Field label={t('memberImport.arrearsCategory')}>
          <ChipGroup
            label={t('memberImport.arrearsCategory')}
            choices={MANUAL_CATEGORIES.map(value => ({ value, label: t(`dues.category.${value}`) }))}
            value={options.arrearsCategory}
            onChange={arrearsCategory => onChange({ ...options, arrearsCategory })}
          />
        </Field>
      )}
    </>
  );
}
