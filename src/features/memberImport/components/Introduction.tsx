import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareDownload } from '../../../sync';
import { Button, Card, Detail, EmptyState, Section, Text, useToast } from '../../../ui';

const FIELDS = ['name', 'member_number', 'phone', 'joined_on', 'savings', 'arrears'] as const;

export function Introduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState icon="file-table-outline" title={t('memberImport.introTitle')} message={t('memberImport.intro')} />
      <FileGuide />
    </>
  );
}

export function FileGuide(): ReactElement {
  const { t, i18n } = useTranslation();
  const toast = useToast();
  const download = useShareDownload();

  function shareTemplate(): void {
    const query = { language: i18n.language };
    download
      .mutateAsync({ path: 'member-imports/template.csv', query, fileName: 'members.csv', mimeType: 'text/csv' })
      .catch(toast.showError);
  }

  return (
    <Section title={t('memberImport.guideTitle')}>
      <Card $gap="md">
        <Text variant="secondary" color="secondaryText">
          {t('memberImport.guide')}
        </Text>
        <Button
          variant="tonal"
          icon="tray-arrow-down"
          label={t('memberImport.template')}
          isBusy={download.isPending}
          onPress={shareTemplate}
        />
        {FIELDS.map(field => (
          <Detail key={field} label={t(`memberImport.field.${field}`)} value={t(`memberImport.example.${field}`)} />
        ))}
      </Card>
    </Section>
  );
}
