import range from 'lodash/range';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { getColor, MAX_BAR_FONT_SCALE } from '../../../theme';
import { BottomSheet, PickerField, Row, Text, Touchable, useFormat } from '../../../ui';
import { getRecurrenceText, LAST_DAY } from '../describeSchedule';

const SHORTEST_MONTH_DAYS = 28;
const CELL_SIZE = 48;

interface DayOfMonthFieldProps {
  value: number;
  onChange(day: number): void;
}

export function DayOfMonthField({ value, onChange }: DayOfMonthFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('schedules.form.day');

  function selectDay(day: number): void {
    onChange(day);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={label}
        icon="calendar-sync-outline"
        text={getRecurrenceText(t, format, { frequency: 'monthly', day: value })}
        hint={value > SHORTEST_MONTH_DAYS && value < LAST_DAY ? t('schedules.form.shortMonths') : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={label} onClose={() => setIsOpen(false)}>
          <Row $wrap role="radiogroup" aria-label={label}>
            {range(1, LAST_DAY + 1).map(day => (
              <Cell
                key={day}
                role="radio"
                aria-checked={day === value}
                $isSelected={day === value}
                onPress={() => selectDay(day)}
              >
                <Text
                  font="medium"
                  color={day === value ? 'onPrimary' : 'text'}
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {day}
                </Text>
              </Cell>
            ))}
          </Row>
          <Text variant="secondary" color="secondaryText">
            {t('schedules.form.lastDayHint')}
          </Text>
        </BottomSheet>
      )}
    </>
  );
}

const Cell = styled(Touchable)<{ $isSelected: boolean }>`
  width: 14.28%;
  min-width: 44px;
  height: ${CELL_SIZE}px;
  border-radius: ${CELL_SIZE / 2}px;
  background-color: ${({ $isSelected }) => ($isSelected ? getColor('primary') : 'transparent')};
  align-items: center;
  justify-content: center;
`;
