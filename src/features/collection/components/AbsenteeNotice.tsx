import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui';

const MAX_NAMED_COUNT = 10;

export function AbsenteeNotice({ absentees }: { absentees: { name: string }[] }): ReactElement | null {
  const { t } = useTranslation();
  const names = absentees
    .slice(0, MAX_NAMED_COUNT)
    .map(({ name }) => name)
    .join(', ');
  const unnamedCount = absentees.length - MAX_NAMED_COUNT;
  return absentees.length === 0 ? null : (
    <Notice
      tone="neutral"
      icon="account-off-outline"
      message={t(unnamedCount > 0 ? 'collection.absentAndMore' : 'collection.summary.absent', { names, unnamedCount })}
    />
  );
}
