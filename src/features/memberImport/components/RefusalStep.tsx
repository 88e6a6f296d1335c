import isEmpty from 'lodash/isEmpty';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../../api';
import { getErrorCode } from '../../../lib/AppError';
import { Button, EmptyState, Notice, useErrorText } from '../../../ui';
import type { MemberImport } from '../useMemberImport';
import { ColumnList, IgnoredNotice } from './ColumnList';
import { FileGuide } from './Introduction';
import { IssueList } from './IssueList';
import { FileRow, StepScreen } from './StepScreen';

/** The upload failed, or the file is unreadable, has no members or has row errors. */
export function RefusalStep({ memberImport }: { memberImport: MemberImport }): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { preview, previewError: error, answers, chooseFile, refreshPreview } = memberImport;
  const canRetry = getErrorCode(error) === 'online_only' || (error instanceof ApiError && error.isTransient);
  const footer = canRetry ? (
    <Button label={t('common.retry')} onPress={() => refreshPreview(answers)} />
  ) : (
    <Button label={t('memberImport.chooseAgain')} onPress={chooseFile} />
  );
  return (
    <StepScreen footer={footer}>
      <FileRow memberImport={memberImport} />
      {preview?.errorCount ? (
        <>
          <Notice
            tone="danger"
            title={t('memberImport.errorCount', { count: preview.errorCount })}
            message={t('memberImport.fixErrors')}
            action={
              isEmpty(answers)
                ? undefined
                : { label: t('memberImport.resetAnswers'), onPress: () => refreshPreview({}) }
            }
          />
          <IssueList kind="error" issues={preview.errors} totalCount={preview.errorCount} />
          <ColumnList preview={preview} />
          <IgnoredNotice preview={preview} />
        </>
      ) : (
        <>
          <EmptyState
            tone="danger"
            icon={canRetry ? 'cloud-off-outline' : 'file-alert-outline'}
            title={t(canRetry ? 'memberImport.notSent' : 'memberImport.refused')}
            message={error ? getErrorText(error) : t('memberImport.noRows')}
          />
          {!canRetry && <FileGuide />}
        </>
      )}
    </StepScreen>
  );
}
