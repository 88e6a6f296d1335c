import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import * as z from 'zod/mini';
import type { TicketCreate } from '../../../api';
import type { ScreenProps } from '../../../lib/routes';
import { useSession } from '../../../session';
import { useOutbox, usePendingWrites, useQueuedImage } from '../../../sync';
import {
  createRequiredTextRule,
  DiscardGuard,
  FormTextField,
  Header,
  Screen,
  ScrollContent,
  SubmitFooter,
  useImageDraft,
  useSubmission,
  useToast,
} from '../../../ui';
import { membershipsQuery } from '../../organizations';
import { createTicketOperation, MAX_MESSAGE_LENGTH, MAX_SUBJECT_LENGTH } from '../api';
import { RecipientField } from '../components/RecipientField';
import { ScreenshotField } from '../components/ScreenshotField';
import { type DestinationChoice, resolveDestination } from '../resolveDestination';

const MAX_SCREENSHOT_SIDE_PIXELS = 1600;

export function NewTicketScreen({ route: { params } }: ScreenProps<'NewTicket'>): ReactElement {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const toast = useToast();
  const activeOrgId = useSession(state => state.activeOrgId);
  const memberships = useQuery(membershipsQuery).data ?? [];
  const refusedItem = usePendingWrites(createTicketOperation, null).find(({ id }) => id === params?.refusedItemId);
  const refusedBody = refusedItem?.payload.body;
  // One id for the life of the form, so that no repeat of Send can make a second ticket.
  const [ticketId] = useState(() => refusedBody?.id ?? createUuid());
  const [choice, setChoice] = useState<DestinationChoice>(
    refusedBody ?? { orgId: activeOrgId, recipient: params?.recipient },
  );
  const destination = resolveDestination(memberships, choice);
  const screenshot = useImageDraft(MAX_SCREENSHOT_SIDE_PIXELS, useQueuedImage(refusedItem).uri);
  const schema = z.object({
    subject: createRequiredTextRule(t('support.form.subjectRequired')),
    message: createRequiredTextRule(t('support.form.messageRequired')),
  });
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { subject: refusedBody?.subject ?? params?.subject ?? '', message: refusedBody?.message ?? '' },
  });

  const submission = useSubmission(async (values: Pick<TicketCreate, 'subject' | 'message'>) => {
    const { recipient, membership } = destination;
    const body = { ...values, id: ticketId, recipient, orgId: membership?.orgId ?? null };
    const { isSynced } = await outbox.submit(createTicketOperation, {
      orgId: null,
      recordId: ticketId,
      payload: { body, organizationName: membership?.organization.name ?? null },
      image: screenshot.image ?? undefined,
      replacedItemId: refusedItem?.id,
    });
    toast.showSuccess(t(isSynced ? 'support.form.sent' : 'common.savedOffline'));
  });
  const submitForm = handleSubmit(submission.submit);

  const footer = (
    <SubmitFooter
      submission={submission}
      label={t('support.send')}
      isDisabled={screenshot.isBusy}
      onPress={submitForm}
    />
  );
  return (
    <Screen header={<Header title={t('support.newTicket')} />} footer={footer}>
      <ScrollContent>
        <RecipientField memberships={memberships} destination={destination} onChange={setChoice} />
        <FormTextField
          control={control}
          name="subject"
          label={t('support.form.subject')}
          maxLength={MAX_SUBJECT_LENGTH}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('message')}
        />
        <FormTextField
          multiline
          control={control}
          name="message"
          label={t('support.form.message')}
          hint={t('support.form.messageHint')}
          maxLength={MAX_MESSAGE_LENGTH}
        />
        <ScreenshotField draft={screenshot} />
      </ScrollContent>
      <DiscardGuard isDirty={formState.isDirty || screenshot.isDirty} isSaved={submission.isSaved} />
    </Screen>
  );
}
