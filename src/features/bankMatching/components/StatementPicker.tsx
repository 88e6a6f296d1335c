import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '../../../lib/AppError';
import { useIsConnected } from '../../../lib/useIsConnected';
import {
  Button,
  Card,
  Column,
  EmptyState,
  ErrorNotice,
  Header,
  IconTile,
  Notice,
  ProgressBar,
  Row,
  Screen,
  ScrollContent,
  Text,
  useIsLargeText,
  useSubmission,
  useTableFile,
} from '../../../ui';
import { type Statement, useParseStatement } from '../api';

const STEPS = [
  { name: 'download', icon: 'tray-arrow-down' },
  { name: 'choose', icon: 'file-table-outline' },
  { name: 'verify', icon: 'check-decagram-outline' },
] as const;

export function StatementPicker({ onParse }: { onParse(statement: Statement): void }): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const isLargeText = useIsLargeText();
  const { file, pickFile } = useTableFile();
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const parsing = useParseStatement(setUploadedFraction);
  const { submit, error } = useSubmission(async () => {
    const pickedFile = await pickFile();
    if (pickedFile) {
      setUploadedFraction(0);
      const statement = await parsing.mutateAsync(pickedFile);
      if (statement.credits.length === 0) {
        throw new AppError('statement_without_credits', 'The statement has no credit.');
      }
      onParse(statement);
    }
  });

  const footer = (
    <>
      {parsing.isPending && (
        <Column $gap="sm" aria-live="polite">
          <Text variant="secondary" color="secondaryText" numberOfLines={2}>
            {t('bankMatching.reading', { name: file?.name })}
          </Text>
          <ProgressBar fraction={uploadedFraction} />
        </Column>
      )}
      <ErrorNotice error={error} />
      {!isConnected && !error && <Notice tone="neutral" icon="wifi-off" message={t('bankMatching.offline')} />}
      <Button
        label={t('bankMatching.choose')}
        isBusy={parsing.isPending}
        isDisabled={!isConnected}
        onPress={() => submit()}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('bankMatching.title')} />} footer={footer}>
      <ScrollContent>
        <EmptyState icon="bank-check" title={t('bankMatching.introTitle')} message={t('bankMatching.introMessage')} />
        <Card>
          <Column $gap="lg">
            {STEPS.map(({ name, icon }) => (
              <Row key={name} $gap="md" $align="flex-start">
                {!isLargeText && <IconTile name={icon} tone="neutral" />}
                <Column $fill>
                  <Text variant="strong">{t(`bankMatching.step.${name}.title`)}</Text>
                  <Text variant="secondary" color="secondaryText">
                    {t(`bankMatching.step.${name}.message`)}
                  </Text>
                </Column>
              </Row>
            ))}
          </Column>
        </Card>
        <Notice tone="primary" icon="lock-outline" message={t('bankMatching.privacy')} />
      </ScrollContent>
    </Screen>
  );
}
