import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, DateField, FieldPair, useFormat } from '../../../ui';
import { type DateRange, getPresetRange, type Preset, PRESETS, setRangeBound } from '../periods';

export interface Period extends DateRange {
  name: Preset | 'custom';
}

export function PeriodFilter({ period, onChange }: { period: Period; onChange(period: Period): void }): ReactElement {
  const { t } = useTranslation();
  const today = useFormat().getToday();

  function selectPeriod(name: Period['name']): void {
    const range =
      name === 'custom' ? { ...getPresetRange('thisMonth', today), to: today } : getPresetRange(name, today);
    onChange({ name, ...range });
  }

  return (
    <>
      <ChipGroup
        label={t('history.periodLabel')}
        choices={[...PRESETS, 'custom' as const].map(value => ({ value, label: t(`history.period.${value}`) }))}
        value={period.name}
        onChange={name => name !== period.name && selectPeriod(name)}
      />
      {period.name === 'custom' && (
        <FieldPair>
          {(['from', 'to'] as const).map(bound => (
            <DateField
              key={bound}
              label={t(`history.${bound}`)}
              value={period[bound] ?? ''}
              maximumDate={today}
              onChange={date => onChange({ name: 'custom', ...setRangeBound(period, bound, date) })}
            />
          ))}
        </FieldPair>
      )}
    </>
  );
}
