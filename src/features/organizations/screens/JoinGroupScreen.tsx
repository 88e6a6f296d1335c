import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { AppError } from '../../../lib/AppError';
import type { ScreenProps } from '../../../lib/routes';
import { useServices } from '../../../services';
import { selectOrganization } from '../../../session';
import {
  Button,
  createJoinCodeRule,
  DiscardGuard,
  ErrorNotice,
  FormTextField,
  Header,
  JoinCodeField,
  Screen,
  ScrollContent,
  useSubmission,
} from '../../../ui';
import { useJoinOrganization } from '../api';
import { FormIntro } from '../components/FormIntro';

export function JoinGroupScreen({ route }: ScreenProps<'JoinGroup'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(z.object({ joinCode: createJoinCodeRule(t) })),
    defaultValues: { joinCode: '' },
  });
  const { mutateAsync: joinOrganization } = useJoinOrganization();
  const { submit, isBusy, isSaved, error } = useSubmission(async ({ joinCode }: { joinCode: string }) => {
    const { orgId } = await joinOrganization(joinCode);
    await selectOrganization(services, orgId);
  });

  useEffect(() => setValue('joinCode', route.params?.joinCode ?? ''), [route.params, setValue]);

  const existingOrgId = error instanceof AppError && error.details.orgId;
  const openGroupAction = {
    label: t('organizations.join.openGroup'),
    onPress() {
      navigation.goBack();
      void selectOrganization(services, String(existingOrgId));
    },
  };
  return (
    <Screen
      header={<Header title={t('organizations.join.title')} />}
      footer={
        <>
          <ErrorNotice error={error} action={existingOrgId ? openGroupAction : undefined} />
          <Button label={t('organizations.join.submit')} isBusy={isBusy} onPress={handleSubmit(submit)} />
        </>
      }
    >
      <ScrollContent>
        <FormIntro icon="account-multiple-plus-outline" message={t('organizations.join.message')} />
        <FormTextField
          isLarge
          component={JoinCodeField}
          control={control}
          name="joinCode"
          label={t('organizations.joinCode')}
          hint={t('organizations.join.codeHint')}
          autoFocus={!route.params?.joinCode}
          returnKeyType="send"
          onSubmitEditing={handleSubmit(submit)}
        />
      </ScrollContent>
      <DiscardGuard isDirty={false} isSaved={isSaved} />
    </Screen>
  );
}
