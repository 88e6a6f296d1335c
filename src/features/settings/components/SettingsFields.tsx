import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { OrganizationSettings } from '../../../api';
import { Column, Field, FieldBox, FormTextField, Icon, Section, Text } from '../../../ui';
import { MAX_GROUP_NAME_LENGTH } from '../../organizations';
import { CURRENCIES, TIME_ZONES } from '../regions';
import { MAX_UPI_ID_LENGTH, type SettingsValues, type toFormValues } from '../settingsForm';
import { ChoiceField } from './ChoiceField';

interface SettingsFieldsProps {
  form: UseFormReturn<ReturnType<typeof toFormValues>, unknown, SettingsValues>;
  settings: OrganizationSettings;
}

export function SettingsFields({ form: { control, setFocus }, settings }: SettingsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const currencies = CURRENCIES.map(value => ({ value, label: `${t(`settings.currencies.${value}`)} (${value})` }));
  const timeZones = TIME_ZONES.map(value => ({ value, label: t(`settings.timeZones.${value}`) }));
  return (
    <Section title={t('settings.details')}>
      <Column $gap="md">
        <FormTextField
          control={control}
          name="name"
          label={t('organizations.groupName')}
          maxLength={MAX_GROUP_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('branch')}
        />
        <FormTextField
          control={control}
          name="branch"
          label={t('organizations.optionalBranch')}
          maxLength={MAX_GROUP_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('upiId')}
        />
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
