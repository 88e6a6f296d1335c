import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { getErrorCode } from '../../../lib/AppError';
import { useServices } from '../../../services';
import { Button, ErrorNotice, HeaderBar, Screen, ScrollContent, useSubmission, useToast } from '../../../ui';
import { GroupFields } from '../components/GroupFields';
import { StepIntro } from '../components/StepIntro';
import { createGroupRules } from '../rules';
import { type Attempt, type Grant, type GroupValues, openSession, retryJoinOrCreateGroup, useSignIn } from '../signIn';

/** Shown when the account was created but its group could not be joined or created. */
export function FinishRegistrationScreen(): ReactElement | null {
  const { attempt, grant, groupError } = useSignIn();
  return grant && attempt?.purpose === 'register' ? (
    <GroupForm attempt={attempt} grant={grant} initialError={groupError} />
  ) : null;
}

interface GroupFormProps {
  attempt: Extract<Attempt, { purpose: 'register' }>;
  grant: Grant;
  initialError: unknown;
}

function GroupForm({ attempt, grant, initialError }: GroupFormProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const toast = useToast();
  const [role, setRole] = useState(attempt.role);
  const form = useForm({ resolver: zodResolver(z.object(createGroupRules(t, role))), defaultValues: attempt.group });
  const retrySubmission = useSubmission(async (group: GroupValues) => {
    const activeOrgId = await retryJoinOrCreateGroup(grant, role, group);
    await openSession(services, grant, attempt.password, { activeOrgId });
  });
  const skipSubmission = useSubmission(() => openSession(services, grant, attempt.password).catch(toast.showError));
  const submitForm = form.handleSubmit(retrySubmission.submit);
  const error = retrySubmission.isBusy ? null : (retrySubmission.error ?? initialError);
  const isJoinCodeUnknown = getErrorCode(error) === 'join_code_unknown';

  // Going back to Welcome would require another code to log in.
  usePreventRemove(true, () => skipSubmission.submit());

  const { setError } = form;
  useEffect(() => {
    if (isJoinCodeUnknown) {
      setError('joinCode', { message: t('auth.register.joinCodeUnknown') });
    }
  }, [error, isJoinCodeUnknown, setError, t]);

  const footer = (
    <>
      <ErrorNotice error={isJoinCodeUnknown ? null : error} />
      <Button
        label={t(`auth.register.submit.${role}`)}
        isBusy={retrySubmission.isBusy}
        isDisabled={skipSubmission.isBusy}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen header={<HeaderBar />} footer={footer}>
      <ScrollContent>
        <StepIntro
          icon="account-check-outline"
          title={t('auth.register.accountReady')}
          message={t(`auth.register.groupFailed.${role}`)}
        />
        <FormProvider {...form}>
          <GroupFields role={role} onRoleChange={setRole} returnKeyType="done" onSubmitEditing={() => submitForm()} />
        </FormProvider>
        <Button
          variant="text"
          label={t('auth.register.later')}
          isBusy={skipSubmission.isBusy}
          isDisabled={retrySubmission.isBusy}
          onPress={skipSubmission.submit}
        />
      </ScrollContent>
    </Screen>
  );
}
