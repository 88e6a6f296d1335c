import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPresetRange } from '../../../lib/periods';
import { ChipGroup, DateField, useFormat } from '../../../ui';
import { type Cutoff, CUTOFF_NAMES } from '../reportDates';

export function CutoffFilter({ cutoff, onChange }: { cutoff: Cutoff; onChange(cutoff: Cutoff): void }): ReactElement {
  const { t } = useTranslation();
  const today = useFormat().getToday();

  function selectCutoff(name: Cutoff['name']): void {
    const date = name === 'custom' ? cutoff.date : name === 'today' ? today : getPresetRange(name, today).to;
    onChange({ name, date: date ?? today });
  }

  return (
    <>
      <ChipGroup
        label={t('reports.cutoff.label')}
        choices={CUTOFF_NAMES.map(value => ({ value, label: t(`reports.cutoff.${value}`) }))}
        value={cutoff.name}
        onChange={selectCutoff}
      />
      {cutoff.name === 'custom' && (
        <DateField
          label={t('reports.cutoff.label')}
          value={cutoff.date}
          maximumDate={today}
          onChange={date => onChange({ name: 'custom', date })}
        />
      )}
    </>
  );
}
