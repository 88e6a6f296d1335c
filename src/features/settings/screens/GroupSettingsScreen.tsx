import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SettingsUpdate } from '../../../api';
import { useActiveMembership } from '../../../session';
import {
  Button,
  Dialog,
  DiscardGuard,
  ErrorNotice,
  Header,
  IconTile,
  ItemRow,
  QueryView,
  RowGroup,
  Screen,
  Section,
  useSubmission,
  useToast,
} from '../../../ui';
import { getSettingsQuery, useUpdateSettings } from '../api';
import { GroupOverview } from '../components/GroupOverview';
import { SettingsFields } from '../components/SettingsFields';
import { createSettingsSchema, pickEditedValues, type SettingsValues, toFormValues } from '../settingsForm';

export function GroupSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const { orgId } = useActiveMembership();
  const query = useQuery(getSettingsQuery(orgId));
  const [unconfirmedChanges, setUnconfirmedChanges] = useState<SettingsUpdate | null>(null);
  const form = useForm({
    resolver: zodResolver(createSettingsSchema(t)),
    defaultValues: { name: '', branch: '', currency: '', timeZone: '', upiId: '' },
    values: query.data && toFormValues(query.data),
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields } = form.formState;
  const isDirty = Object.values(dirtyFields).some(Boolean);
  const { mutateAsync: updateSettings } = useUpdateSettings();
  const { submit, isBusy, isSaved, error } = useSubmission(async (changes: SettingsUpdate) => {
    await updateSettings(changes);
    showSuccess(t('settings.saved'));
  });

  function saveValues(values: SettingsValues): void {
    const changes = pickEditedValues(values, {
      ...dirtyFields,
      currency: dirtyFields.currency && !query.data?.isCurrencyLocked,
    });
    if (changes.upiId) {
      setUnconfirmedChanges(changes);
    } else {
      void submit(changes);
    }
  }

  const footer = isDirty && (
    <>
      <ErrorNotice error={error} />
      <Button label={t('common.save')} isBusy={isBusy} onPress={form.handleSubmit(saveValues)} />
    </>
  );
  return (
    <Screen header={<Header title={t('settings.title')} />} footer={footer}>
      <QueryView query={query}>
        {settings => (
          <>
            <GroupOverview settings={settings} />
            <SettingsFields form={form} settings={settings} />
            {!settings.parentOrgId && !isDirty && (
              <Section title={t('settings.branches')}>
                <RowGroup>
                  <ItemRow
                    title={t('organizations.createBranch.title')}
                    subtitle={t('settings.branchesHint')}
                    leading={<IconTile name="source-branch" />}
                    onPress={() => navigation.navigate('CreateGroup', { parentOrgId: orgId })}
                  />
                </RowGroup>
              </Section>
            )}
          </>
        )}
      </QueryView>
      {unconfirmedChanges && (
        <Dialog
          title={t('settings.upiConfirmTitle')}
          message={t('settings.upiConfirmMessage', { upiId: unconfirmedChanges.upiId })}
          confirmLabel={t('settings.upiConfirm')}
          onConfirm={() => void submit(unconfirmedChanges)}
          onClose={() => setUnconfirmedChanges(null)}
        />
      )}
      <DiscardGuard isDirty={isDirty} isSaved={isSaved} />
    </Screen>
  );
}
