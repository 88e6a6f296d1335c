import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { parsePhone } from '../../../lib/phone';
import {
  Button,
  createRequiredTextRule,
  DiscardGuard,
  ErrorNotice,
  FormTextField,
  Header,
  NameField,
  PhoneField,
  Screen,
  ScrollContent,
  useSubmission,
} from '../../../ui';
import { useUpgradeAction } from '../../settings';

export interface MemberFormValues {
  name: string;
  /** E.164. */
  contactPhone: string | null;
}

interface MemberFormProps {
  title: string;
  saveLabel: string;
  phoneHint: string;
  defaultValues: { name: string; contactPhone: string };
  onSave(values: MemberFormValues): Promise<void>;
  /** Shown above the fields. */
  children: ReactNode;
}

export function MemberForm({ title, saveLabel, defaultValues, onSave, ...props }: MemberFormProps): ReactElement {
  const { t } = useTranslation();
  const getErrorAction = useUpgradeAction();
  const schema = z.object({
    name: createRequiredTextRule(t('members.form.nameRequired')),
    contactPhone: z.pipe(
      z.string().check(z.refine(text => text.trim() === '' || parsePhone(text) !== null, t('common.phoneInvalid'))),
      z.transform(parsePhone),
    ),
  });
  const { control, handleSubmit, setFocus, formState } = useForm({ resolver: zodResolver(schema), defaultValues });
  const { submit, isBusy, isSaved, error } = useSubmission(onSave);
  const submitForm = handleSubmit(submit);

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <>
          <ErrorNotice error={error} action={getErrorAction(error)} />
          <Button label={saveLabel} isBusy={isBusy} onPress={submitForm} />
        </>
      }
    >
      <ScrollContent>
        {props.children}
        <FormTextField
          component={NameField}
          control={control}
          name="name"
          label={t('members.form.name')}
          autoComplete="off"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('contactPhone')}
        />
        <FormTextField
          component={PhoneField}
          control={control}
          name="contactPhone"
          label={t('members.form.phone')}
          hint={props.phoneHint}
          // An example number would look like the member's own.
          placeholder=""
          autoComplete="off"
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      </ScrollContent>
      <DiscardGuard isDirty={formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}
