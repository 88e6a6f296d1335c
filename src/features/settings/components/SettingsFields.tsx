import type { ReactElement } from 'react';
import { Controller, FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { OrganizationSettings } from '../../../api';
import { Column, Field, FieldBox, FormTextField, GroupNameFields, Icon, Section, Text } from '../../../ui';
import { CURRENCIES, TIME_ZONES } from '../regions';
import { MAX_UPI_ID_LENGTH, type SettingsValues, type toFormValues } from '../settingsForm';
import { ChoiceField } from './ChoiceField';

interface SettingsFieldsProps {
  form: UseFormReturn<ReturnType<typeof toFormValues>, unknown, SettingsValues>;
  settings: OrganizationSettings;
}

export function SettingsFields({ form, settings }: SettingsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const currencies = CURRENCIES.map(value => ({ value, label: `${t(`settings.currencies.${value}`)} (${value})` }));
  const timeZones = TIME_ZONES.map(value => ({ value, label: t(`settings.timeZones.${value}`) }));
  return (
    <Section title={t('settings.details')}>
      <Column $gap="md">
        <FormProvider {...form}>
          <GroupNameFields returnKeyType="next" onSubmitEditing={() => setFocus('upiId')} />
        </FormProvider>
        <FormTextField
          control={control}
          name="upiId"
          label={t('settings.upiId')}
          hint={t('settings.upiIdHint')}
          maxLength={MAX_UPI_ID_LENGTH}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        {settings.isCurrencyLocked ? (
          <Field label={t('settings.currency')} hint={t('settings.currencyLocked')}>
            <FieldBox>
              <Column $fill>
                <Text color="secondaryText">{currencies.find(({ value }) => value === settings.currency)?.label}</Text>
              </Column>
              <Icon name="lock-outline" size={20} color="secondaryText" />
            </FieldBox>
          </Field>
        ) : (
          <Controller
            control={control}
            name="currency"
            render={({ field: { value, onChange } }) => (
              <ChoiceField
                label={t('settings.currency')}
                hint={t('settings.currencyHint')}
                choices={currencies}
                value={value}
                onChange={onChange}
              />
            )}
          />
        )}
        <Controller
          control={control}
          name="timeZone"
          render={({ field: { value, onChange } }) => (
            <ChoiceField
              label={t('settings.timeZone')}
              hint={t('settings.timeZoneHint')}
              choices={timeZones}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </Column>
    </Section>
  );
}
