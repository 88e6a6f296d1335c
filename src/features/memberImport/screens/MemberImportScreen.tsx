import isEmpty from 'lodash/isEmpty';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DiscardGuard, useFormat } from '../../../ui';
import type { ImportQuery } from '../api';
import { Introduction } from '../components/Introduction';
import { ProgressStep } from '../components/ProgressStep';
import { QuestionStep } from '../components/QuestionStep';
import { RefusalStep } from '../components/RefusalStep';
import { ResultStep } from '../components/ResultStep';
import { ReviewStep } from '../components/ReviewStep';
import { StepScreen } from '../components/StepScreen';
import { useMemberImport } from '../useMemberImport';

export function MemberImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { getToday } = useFormat();
  const memberImport = useMemberImport();
  const [options, setOptions] = useState<ImportQuery>(() => ({ asOfDate: getToday(), arrearsCategory: 'savings' }));
  const { file, preview, answers, isPreviewing, commit, chooseFile } = memberImport;

  function renderStep(): ReactElement {
    if (isPreviewing || commit.isBusy || (file && !preview && !memberImport.previewError)) {
      return <ProgressStep memberImport={memberImport} />;
    }
    if (!file) {
      return (
        <StepScreen
          footer={<Button icon="file-upload-outline" label={t('memberImport.chooseFile')} onPress={chooseFile} />}
        >
          <Introduction />
        </StepScreen>
      );
    }
    if (!preview || preview.errorCount > 0 || preview.rowCount === 0) {
      return <RefusalStep memberImport={memberImport} />;
    }
    if (commit.isSaved) {
      return <ResultStep preview={preview} />;
    }
    if (preview.undecidedCount > 0) {
      return <QuestionStep memberImport={memberImport} preview={preview} />;
    }
    return <ReviewStep memberImport={memberImport} preview={preview} options={options} onChangeOptions={setOptions} />;
  }

  return (
    <>
      {renderStep()}
      <DiscardGuard isDirty={!isEmpty(answers) && !commit.isBusy && !commit.isSaved} isSaved={false} />
    </>
  );
}
