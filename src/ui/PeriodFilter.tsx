import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPresetRange, type Period, type Preset, PRESETS, setRangeBound } from '../lib/periods';
import { ChipGroup } from './Choices';
import { DateField } from './DateField';
import { FieldPair } from './Field';
import { useFormat } from './useFormat';

interface PeriodFilterProps {
  period: Period;
  presets?: readonly Preset[];
  onChange(period: Period): void;
}

export function PeriodFilter({ period, presets = PRESETS, onChange }: PeriodFilterProps): ReactElement {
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
        label={t('common.period.label')}
        choices={[...presets, 'custom' as const].map(value => ({ value, label: t(`common.period.${value}`) }))}
        value={period.name}
        onChange={name => name !== period.name && selectPeriod(name)}
      />
      {period.name === 'custom' && (
        <FieldPair>
          {(['from', 'to'] as const).map(bound => (
            <DateField
              key={bound}
              label={t(`common.period.${bound}`)}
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
