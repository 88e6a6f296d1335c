import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import * as z from 'zod/mini';
import type { OrganizationCreate } from '../../../api';
import type { ScreenProps } from '../../../lib/routes';
import { useServices } from '../../../services';
import { selectOrganization } from '../../../session';
import {
  Button,
  createGroupNameRules,
  DiscardGuard,
  ErrorNotice,
  GroupNameFields,
  Header,
  Screen,
  ScrollContent,
  useSubmission,
} from '../../../ui';
import { membershipsQuery, useCreateOrganization } from '../api';
import { FormIntro } from '../components/FormIntro';

/** Creates a group, or with `parentOrgId` a branch, and opens it. */
export function CreateGroupScreen({ route }: ScreenProps<'CreateGroup'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { data: memberships = [] } = useQuery(membershipsQuery);
  const parentOrgId = route.params?.parentOrgId;
  const parentName = memberships.find(({ orgId }) => orgId === parentOrgId)?.organization.name ?? '';
  const isBranch = parentOrgId !== undefined;
  const textKey = isBranch ? 'organizations.createBranch' : 'organizations.create';
  const form = useForm({
    resolver: zodResolver(z.object(createGroupNameRules(t, isBranch))),
    defaultValues: { name: parentName, branch: '' },
  });
  const [id] = useState(() => createUuid());
  const { mutateAsync: createOrganization } = useCreateOrganization();
  const { submit, isBusy, isSaved, error } = useSubmission(async ({ name, branch }: OrganizationCreate) => {
    await createOrganization({ id, name, branch, parentOrgId });
    await selectOrganization(services, id);
  });
  return (
    <Screen
      header={<Header title={t(`${textKey}.title`)} />}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t(`${textKey}.submit`)} isBusy={isBusy} onPress={form.handleSubmit(submit)} />
        </>
      }
    >
      <ScrollContent>
        <FormIntro
          icon={isBranch ? 'source-branch' : 'account-group-outline'}
          message={t(`${textKey}.message`, { name: parentName })}
        />
        <FormProvider {...form}>
          <GroupNameFields
            isBranchRequired={isBranch}
            returnKeyType="done"
            onSubmitEditing={form.handleSubmit(submit)}
          />
        </FormProvider>
      </ScrollContent>
      <DiscardGuard isDirty={form.formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}
