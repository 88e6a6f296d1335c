import isEmpty from 'lodash/isEmpty';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { MemberImportPreview, PreviewRow } from '../../../api';
import { sizes, spacing } from '../../../theme';
import { Button, Card, Column, Divider, Icon, Notice, Text, Touchable } from '../../../ui';
import { answerSameNames } from '../answerSameNames';
import type { Answers } from '../api';
import { describeIdentity } from '../describeRow';
import type { MemberImport } from '../useMemberImport';
import { ListSection } from './ListSection';
import { FileRow, StepScreen } from './StepScreen';

interface QuestionStepProps {
  memberImport: MemberImport;
  preview: MemberImportPreview;
}

export function QuestionStep({ memberImport, preview }: QuestionStepProps): ReactElement {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<Answers>({});
  const sameNameAnswers = answerSameNames(preview.undecidedRows);
  const sameNameCount = Object.keys(sameNameAnswers).length;
  const sameNameAction = {
    label: t('memberImport.question.sameNames', { count: sameNameCount }),
    onPress: () => setAnswers({ ...sameNameAnswers, ...answers }),
  };
  return (
    <StepScreen
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={isEmpty(answers)}
          onPress={() => memberImport.refreshPreview({ ...memberImport.answers, ...answers })}
        />
      }
    >
      <FileRow memberImport={memberImport} />
      <Notice
        tone="warning"
        icon="account-question-outline"
        message={t('memberImport.question.intro', { count: preview.undecidedCount })}
        action={sameNameCount > 1 ? sameNameAction : undefined}
      />
      <ListSection
        title={t('memberImport.question.title')}
        items={preview.undecidedRows}
        totalCount={preview.undecidedCount}
        renderItems={rows =>
          rows.map(row => (
            <Question
              key={row.rowNumber}
              row={row}
              answer={answers[row.rowNumber]}
              onAnswer={userId => setAnswers({ ...answers, [row.rowNumber]: userId })}
            />
          ))
        }
      />
    </StepScreen>
  );
}

interface QuestionProps {
  row: PreviewRow;
  answer: string | null | undefined;
  onAnswer(userId: string | null): void;
}

function Question({ row, answer, onAnswer }: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const options = [
    ...row.candidates.map(member => ({
      userId: member.userId,
      title: t('memberImport.question.same', { name: member.name }),
      subtitle: describeIdentity(t, member),
    })),
    { userId: null, title: t('memberImport.question.different'), subtitle: t('memberImport.question.addAsNew') },
  ];
  return (
    <Card $flush role="radiogroup" aria-label={row.name}>
      <Heading>
        <Text variant="section">{row.name}</Text>
        <Text variant="secondary" color="secondaryText">
          {[t('memberImport.row', { replace: row }), describeIdentity(t, row)].filter(Boolean).join(' · ')}
        </Text>
      </Heading>
      <Divider />
      {options.map(({ userId, title, subtitle }) => (
        <Option
          key={userId}
          role="radio"
          aria-label={title}
          aria-checked={answer === userId}
          onPress={() => onAnswer(userId)}
        >
          <Icon
            name={answer === userId ? 'radiobox-marked' : 'radiobox-blank'}
            color={answer === userId ? 'primary' : 'secondaryText'}
          />
          <Column $fill>
            <Text>{title}</Text>
            <Text variant="secondary" color="secondaryText">
              {subtitle}
            </Text>
          </Column>
        </Option>
      ))}
    </Card>
  );
}

const Heading = styled.View`
  padding: ${spacing.md}px ${spacing.lg}px;
`;

const Option = styled(Touchable)`
  min-height: ${sizes.row}px;
  padding: ${spacing.sm}px ${spacing.lg}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
`;
