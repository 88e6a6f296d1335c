import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import isMatch from 'lodash/isMatch';
import { type ReactElement, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { LoanDetail } from '../../../api';
import type { ScreenProps } from '../../../lib/routes';
import { parseAmount } from '../../../lib/typedAmount';
import { useActiveMembership } from '../../../session';
import {
  Button,
  Dialog,
  DiscardGuard,
  FormTextField,
  Header,
  PreviewView,
  RowGroup,
  Screen,
  ScrollContent,
  SwitchRow,
  useFormat,
  useToast,
} from '../../../ui';
import { useDirectory } from '../../organizations';
import { getPreviewQuery, useApproveLoan, useCreateLoan } from '../api';
import { CostSummary } from '../components/CostSummary';
import { StandingSection } from '../components/StandingSection';
import { getTermsText } from '../describeLoan';
import { BorrowerFields } from '../form/BorrowerFields';
import { LivePreview } from '../form/LivePreview';
import { TermFields } from '../form/TermFields';
import {
  createLoanSchema,
  getInitialValues,
  type LoanFormControl,
  toDraft,
  toTerms,
  type ValidLoanForm,
} from '../form/loanForm';

export function LoanFormScreen({ route: { params } }: ScreenProps<'LoanForm'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { orgId, userId, isAdmin } = useActiveMembership();
  const loan = params?.loan;
  // One id for the life of the form, so that a retry cannot create a second loan.
  const [id] = useState(() => createUuid());
  const createLoan = useCreateLoan(orgId);
  const approveLoan = useApproveLoan(orgId);
  const [unconfirmedForm, setUnconfirmedForm] = useState<ValidLoanForm | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createLoanSchema(t, { isBorrowerRequired: true })),
    defaultValues: getInitialValues(loan ?? params?.terms, loan?.borrowerUserId ?? (isAdmin ? '' : userId)),
  });

  async function saveLoan(form: ValidLoanForm): Promise<void> {
    const { borrowerUserId, purpose } = form;
    const isAcceptedInPerson = form.isAcceptedInPerson && !form.isOpening && borrowerUserId !== userId;
    await (loan
      ? approveLoan.mutateAsync({ id: loan.id, version: loan.version, terms: toTerms(form), isAcceptedInPerson })
      : createLoan.mutateAsync({ ...toDraft(form), id, borrowerUserId, purpose, isAcceptedInPerson }));
    toast.showSuccess(t(`loans.${getSaveKind(form, userId, loan)}.done`));
    setIsSaved(true);
  }

  const title = t(loan ? 'loans.change.open' : `loans.list.${isAdmin ? 'admin' : 'member'}.add`);
  return (
    <Screen
      header={<Header title={title} />}
      footer={<Button label={t('loans.form.review')} isBusy={isSaved} onPress={handleSubmit(setUnconfirmedForm)} />}
    >
      <ScrollContent>
        {isAdmin && !loan && <BorrowerFields control={control} />}
        <TermFields control={control} />
        {!loan && (
          <FormTextField
            control={control}
            name="purpose"
            label={t('loans.form.purpose')}
            placeholder={t('loans.form.purposeExample')}
            maxLength={500}
          />
        )}
        <LivePreview control={control} />
        {isAdmin && <ApprovalFields control={control} />}
      </ScrollContent>
      {unconfirmedForm && (
        <ReviewDialog
          form={unconfirmedForm}
          kind={getSaveKind(unconfirmedForm, userId, loan)}
          onConfirm={() => saveLoan(unconfirmedForm)}
          onClose={() => setUnconfirmedForm(null)}
        />
      )}
      <DiscardGuard isDirty={formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}

/** Shown when an admin lends to another member. */
function ApprovalFields({ control }: { control: LoanFormControl }): ReactElement | null {
  const { t } = useTranslation();
  const { userId } = useActiveMembership();
  const { field } = useController({ control, name: 'isAcceptedInPerson' });
  const [borrowerUserId, isOpening, principal, fee] = useWatch({
    control,
    name: ['borrowerUserId', 'isOpening', 'principal', 'fee'],
  });
  const payoutPaise = (parseAmount(principal).paise ?? 0) - (parseAmount(fee).paise ?? 0);
  return isOpening || borrowerUserId === '' || borrowerUserId === userId ? null : (
    <>
      <StandingSection userId={borrowerUserId} payoutPaise={payoutPaise} />
      <RowGroup>
        <SwitchRow
          title={t('loans.form.acceptedInPerson')}
          subtitle={t('loans.form.acceptedInPersonHint')}
          value={field.value}
          onChange={field.onChange}
        />
      </RowGroup>
    </>
  );
}

type SaveKind = 'opening' | 'request' | 'offer' | 'approve';

/** Terms that the borrower did not propose are an offer until the borrower accepts them. */
function getSaveKind(form: ValidLoanForm, userId: string, loan?: LoanDetail): SaveKind {
  if (form.isOpening) {
    return 'opening';
  }
  if (form.borrowerUserId === userId) {
    return loan ? 'approve' : 'request';
  }
  return form.isAcceptedInPerson || (loan && isMatch(loan, toTerms(form))) ? 'approve' : 'offer';
}

interface ReviewDialogProps {
  kind: SaveKind;
  form: ValidLoanForm;
  onConfirm(): Promise<void>;
  onClose(): void;
}

/** Confirms only once the cost has loaded, so that nobody agrees to a loan without seeing it. */
function ReviewDialog({ form, kind, ...props }: ReviewDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { orgId } = useActiveMembership();
  const draft = toDraft(form);
  const query = useQuery(getPreviewQuery(orgId, draft));
  const values = { name: useDirectory().get(form.borrowerUserId)?.name, amount: formatMoney(form.principal) };
  return (
    <Dialog
      {...props}
      title={t(`loans.${kind}.title`, values)}
      message={`${getTermsText(t, draft)} · ${t(`loans.method.${draft.method}`)}`}
      confirmLabel={t(`loans.${kind}.confirm`, values)}
      cancelLabel={t('common.keepEditing')}
      isConfirmDisabled={!query.isSuccess}
    >
      <PreviewView query={query}>{preview => <CostSummary draft={draft} preview={preview} />}</PreviewView>
    </Dialog>
  );
}
