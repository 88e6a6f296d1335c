import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberImportPreview } from '../../../api';
import { Card, Detail, Notice, Section } from '../../../ui';

export function ColumnList({ preview }: { preview: MemberImportPreview }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('memberImport.columnsTitle')}>
      <Card $gap="md">
        {preview.columns.map(({ field, header }) => (
          <Detail key={field} label={t(`memberImport.field.${field}`)} value={`“${header}”`} />
        ))}
      </Card>
    </Section>
  );
}

export function IgnoredNotice({ preview }: { preview: MemberImportPreview }): ReactElement | null {
  const { t } = useTranslation();
  const { ignoredColumns, ignoredSheetCount } = preview;
  const columns = ignoredColumns.map(title => `“${title}”`).join(', ');
  const messages = [
    columns && t('memberImport.ignoredColumns', { count: ignoredColumns.length, columns }),
    ignoredSheetCount > 0 && t('memberImport.ignoredSheets', { count: ignoredSheetCount }),
  ].filter(Boolean);
  return messages.length > 0 ? <Notice tone="warning" icon="table-column-remove" message={messages.join(' ')} /> : null;
}
