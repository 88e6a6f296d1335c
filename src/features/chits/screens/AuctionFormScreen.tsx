import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { getErrorCode } from '../../../lib/AppError';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import {
  AmountField,
  DiscardGuard,
  FormDateField,
  FormTextField,
  Header,
  Notice,
  PreviewView,
  Screen,
  ScrollContent,
  SubmitFooter,
  useDebouncedValue,
  useErrorText,
  useFormat,
  useSubmission,
  useToast,
} from '../../../ui';
import { getAuctionPreviewQuery, useCorrectAuction, useRecordAuction } from '../api';
import { AuctionDialog } from '../components/AuctionDialog';
import { OutcomeCard } from '../components/figures';
import { TicketField } from '../form/TicketField';
import {
  createAuctionSchema,
  getInitialValues,
  getMonthNumber,
  listEligibleTickets,
  type ValidAuctionForm,
} from '../form/auctionForm';

const DISCOUNT_ERROR_CODES = ['chit_discount_too_low', 'chit_discount_too_high'];

export function AuctionFormScreen({ route: { params } }: ScreenProps<'ChitAuctionForm'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const getErrorText = useErrorText();
  const { formatMoney, getToday } = useFormat();
  const { orgId } = useActiveMembership();
  const { chit, auction } = params;
  const mode = auction ? 'correct' : 'record';
  const monthNumber = getMonthNumber(params);
  const schema = createAuctionSchema(t, Boolean(auction));
  // One id for the life of the form, so that a retry cannot record a second auction.
  const [id] = useState(() => createUuid());
  const [unconfirmedForm, setUnconfirmedForm] = useState<ValidAuctionForm | null>(null);
  const recordAuction = useRecordAuction(orgId, chit.id);
  const correctAuction = useCorrectAuction(orgId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: getInitialValues(params, getToday()),
  });
  const ticketId = useController({ control, name: 'ticketId' });
  const { submit, ...submission } = useSubmission(async ({ reason, ...fields }: ValidAuctionForm) => {
    await (auction
      ? correctAuction.mutateAsync({ auctionId: auction.id, body: { ...fields, id, reason } })
      : recordAuction.mutateAsync({ ...fields, id, monthNumber }));
    toast.showSuccess(t(`chits.${mode}.done`));
  });
  const discountText = useDebouncedValue(useWatch({ control, name: 'discountPaise' }));
  const { data: discountPaise } = schema.shape.discountPaise.safeParse(discountText);
  const bid = discountPaise === undefined ? undefined : { monthNumber, discountPaise };
  const previewQuery = useQuery(getAuctionPreviewQuery(orgId, chit.id, bid));
  const isDiscountRefused = DISCOUNT_ERROR_CODES.includes(getErrorCode(previewQuery.error) ?? '');
  const limits = {
    minimum: formatMoney(chit.preview.commissionPaise),
    maximum: formatMoney(chit.preview.ceilingPaise),
  };

  return (
    <Screen
      header={<Header title={t(auction ? 'chits.correct.header' : 'chits.auction.header', { month: monthNumber })} />}
      footer={
        <SubmitFooter
          submission={submission}
          label={t(`chits.${mode}.submit`)}
          isDisabled={isDiscountRefused}
          onPress={handleSubmit(form => setUnconfirmedForm(form))}
        />
      }
    >
      <ScrollContent>
        <TicketField
          label={t('chits.record.winner')}
          tickets={listEligibleTickets(params)}
          value={ticketId.field.value}
          error={ticketId.fieldState.error?.message}
          onChange={ticketId.field.onChange}
        />
        {monthNumber === chit.ticketCount ? (
          <Notice tone="info" message={t('chits.record.lastMessage')} />
        ) : (
          <FormTextField
            component={AmountField}
            control={control}
            name="discountPaise"
            label={t('chits.auction.discount')}
            hint={t('chits.record.discountHint', limits)}
            {...(isDiscountRefused && { error: getErrorText(previewQuery.error) })}
          />
        )}
        {bid && !isDiscountRefused && (
          <PreviewView query={previewQuery}>{outcome => <OutcomeCard outcome={outcome} />}</PreviewView>
        )}
        <FormDateField
          control={control}
          name="auctionDate"
          label={t('chits.record.date')}
          minimumDate={chit.auctions.find(previous => previous.monthNumber === monthNumber - 1)?.auctionDate}
          maximumDate={getToday()}
        />
        {auction && <FormTextField control={control} name="reason" label={t('common.reason')} maxLength={500} />}
      </ScrollContent>
      {unconfirmedForm && (
        <AuctionDialog
          context={params}
          form={unconfirmedForm}
          onConfirm={() => void submit(unconfirmedForm)}
          onClose={() => setUnconfirmedForm(null)}
        />
      )}
      <DiscardGuard isDirty={formState.isDirty} isSaved={submission.isSaved} />
    </Screen>
  );
}
