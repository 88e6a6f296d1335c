import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ImportProgress } from '../../../api';
import { useActiveMembership } from '../../../session';
import { Card, Column, ProgressBar, Row, Text } from '../../../ui';
import { getProgressQuery } from '../api';
import type { MemberImport } from '../useMemberImport';
import { StepScreen } from './StepScreen';

export function ProgressStep({ memberImport }: { memberImport: MemberImport }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { file, uploadedFraction, commit } = memberImport;
  const saving = useSavingProgress(commit.isBusy);
  const isUploading = !saving && uploadedFraction < 1;
  const label = saving
    ? t('memberImport.progress.saving', { replace: saving })
    : t(`memberImport.progress.${isUploading ? 'uploading' : 'checking'}`, {
        percent: Math.round(uploadedFraction * 100),
      });
  return (
    <StepScreen>
      <Card $gap="md">
        <Row $gap="md">
          <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />
          <Column $fill>
            <Text variant="strong" aria-live="polite">
              {label}
            </Text>
            <Text variant="secondary" color="secondaryText" numberOfLines={2}>
              {file?.name}
            </Text>
          </Column>
        </Row>
        {(saving ?? isUploading) && (
          <ProgressBar fraction={saving ? saving.savedCount / saving.rowCount : uploadedFraction} />
        )}
        <Text variant="secondary" color="secondaryText">
          {t(commit.isBusy ? 'memberImport.allOrNothing' : 'memberImport.nothingSavedYet')}
        </Text>
      </Card>
    </StepScreen>
  );
}

/** Keeps the last count, because the server clears it just before it responds. */
function useSavingProgress(isCommitting: boolean): ImportProgress | null {
  const { orgId } = useActiveMembership();
  const { data } = useQuery({ ...getProgressQuery(orgId), enabled: isCommitting });
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  useEffect(() => {
    if (data?.rowCount) {
      setProgress(data);
    }
  }, [data]);
  return progress;
}
