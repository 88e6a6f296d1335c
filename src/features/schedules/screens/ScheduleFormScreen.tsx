import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import {
  DiscardGuard,
  Header,
  Screen,
  ScrollContent,
  SubmitFooter,
  Text,
  useDebouncedValue,
  useFormat,
  useSubmission,
  useToast,
} from '../../../ui';
import { type ScheduleTerms, useSaveSchedule } from '../api';
import { BillingDialog, BillingPreview } from '../components/BillingPreview';
import { ScheduleFields } from '../form/ScheduleFields';
import { createScheduleSchema, getInitialValues, type ScheduleFormControl, toTerms } from '../form/scheduleForm';

export function ScheduleFormScreen({ route: { params } }: ScreenProps<'ScheduleForm'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const schedule = params?.schedule;
  const mode = schedule ? 'change' : 'create';
  // A change to a paused schedule bills nothing, so it has no preview.
  const isPaused = schedule?.status === 'paused';
  // One id for the life of the form, so that a retry cannot create a second schedule.
  const [newId] = useState(() => createUuid());
  const saveSchedule = useSaveSchedule(useActiveMembership().orgId, newId);
  const [unconfirmedTerms, setUnconfirmedTerms] = useState<ScheduleTerms | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createScheduleSchema(t)),
    defaultValues: getInitialValues(useFormat().getToday(), schedule),
  });
  const { submit, ...submission } = useSubmission(async (terms: ScheduleTerms) => {
    await saveSchedule.mutateAsync(terms);
    toast.showSuccess(t(`schedules.${mode}.done`));
  });
  const submitOrConfirm = handleSubmit(values =>
    (isPaused ? submit : setUnconfirmedTerms)(toTerms(values, schedule?.id)),
  );

  return (
    <Screen
      header={<Header title={t(`schedules.${mode}.header`)} />}
      footer={<SubmitFooter submission={submission} label={t(`schedules.${mode}.submit`)} onPress={submitOrConfirm} />}
    >
      <ScrollContent>
        {schedule && (
          <Text variant="secondary" color="secondaryText">
            {t('schedules.change.intro')}
          </Text>
        )}
        <ScheduleFields control={control} isNew={!schedule} />
        {!isPaused && <FormPreview control={control} scheduleId={schedule?.id} />}
      </ScrollContent>
      {unconfirmedTerms && (
        <BillingDialog
          terms={unconfirmedTerms}
          title={t(`schedules.${mode}.title`)}
          confirmLabel={t(`schedules.${mode}.confirm`)}
          onConfirm={() => void submit(unconfirmedTerms)}
          onClose={() => setUnconfirmedTerms(null)}
        />
      )}
      <DiscardGuard isDirty={formState.isDirty} isSaved={submission.isSaved} />
    </Screen>
  );
}

interface FormPreviewProps {
  control: ScheduleFormControl;
  scheduleId?: string;
}

function FormPreview({ control, scheduleId }: FormPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const schema = useMemo(() => createScheduleSchema(t), [t]);
  // The note does not affect the preview, so typing it sends no request.
  const { data: form } = schema.safeParse({ ...useDebouncedValue(useWatch({ control })), note: '' });
  return form ? <BillingPreview terms={toTerms(form, scheduleId)} /> : null;
}
