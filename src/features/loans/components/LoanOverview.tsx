import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoanDetail } from '../../../api';
import { formatPercent } from '../../../lib/money';
import {
  AmountText,
  Card,
  Column,
  Pill,
  ProgressBar,
  Row,
  Section,
  Text,
  useFormat,
  useIsLargeText,
  ValueList,
} from '../../../ui';
import { MemberAvatar, useDirectory } from '../../organizations';
import { getLoanPill, getRateText, getTermsText, hasStarted } from '../describeLoan';

export function LoanOverview({ loan }: { loan: LoanDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const isLargeText = useIsLargeText();
  const photo = useDirectory().get(loan.borrowerUserId)?.photo;
  const isActive = loan.state === 'active';
  return (
    <Card $gap="md">
      <Row $gap="md">
        {!isLargeText && <MemberAvatar name={loan.borrowerName} photo={photo} />}
        <Column $fill>
          <Text variant="strong">{loan.borrowerName}</Text>
          <Text variant="secondary" color="secondaryText">
            {getTermsText(t, loan)}
          </Text>
        </Column>
      </Row>
      <Column>
        <Row $wrap $justify="space-between" $gap="xs">
          <Text variant="secondary" color="secondaryText">
            {t(isActive ? 'loans.outstanding' : 'loans.form.new.principal')}
          </Text>
          <Pill {...getLoanPill(t, loan)} />
        </Row>
        <AmountText variant="headline">
          {formatMoney(isActive ? loan.outstandingPaise : loan.principalPaise)}
        </AmountText>
      </Column>
      {hasStarted(loan) && (
        <Column $gap="sm">
          <ProgressBar fraction={loan.repaidPaise / loan.principalPaise} />
          <Text variant="secondary" color="secondaryText">
            {t('loans.detail.repaid', {
              repaid: formatMoney(loan.repaidPaise),
              total: formatMoney(loan.principalPaise),
            })}
          </Text>
        </Column>
      )}
      {loan.purpose ? <Text>{loan.purpose}</Text> : null}
    </Card>
  );
}

export function TermsSection({ loan }: { loan: LoanDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const { originalPrincipalPaise, feePaise, writtenOffPaise, startDate, decidedByName, decidedAt } = loan;
  const notes = [
    decidedByName && decidedAt && t('loans.detail.decidedBy', { name: decidedByName, date: formatDate(decidedAt) }),
    loan.isSelfApproved && t('loans.detail.selfApproved'),
    loan.isAcceptedInPerson && t('loans.detail.acceptedInPerson'),
  ].filter(Boolean);
  return (
    <Section title={t('loans.detail.terms')}>
      <Card $gap="md">
        <ValueList
          figures={[
            { label: t('loans.detail.method'), value: t(`loans.method.${loan.method}`) },
            { label: t('loans.form.rate'), value: getRateText(t, loan.annualRateBasisPoints) },
            originalPrincipalPaise !== null && {
              label: t('loans.originalPrincipal'),
              value: formatMoney(originalPrincipalPaise),
            },
            feePaise > 0 && { label: t('loans.detail.fee'), value: formatMoney(feePaise) },
            { label: t('loans.cost.totalInterest'), value: formatMoney(loan.totalInterestPaise) },
            { label: t('loans.cost.apr'), value: formatPercent(loan.aprBasisPoints) },
            hasStarted(loan) && { label: t('loans.interestPaid'), value: formatMoney(loan.interestPaidPaise) },
            writtenOffPaise > 0 && { label: t('loans.state.written_off'), value: formatMoney(writtenOffPaise) },
            startDate !== null && {
              label: t(loan.isOpening ? 'loans.detail.entryDate' : 'loans.detail.startDate'),
              value: formatDate(startDate),
            },
          ]}
        />
        <Text variant="caption" color="secondaryText">
          {[t('loans.cost.aprHint'), ...notes].join(' ')}
        </Text>
      </Card>
    </Section>
  );
}
