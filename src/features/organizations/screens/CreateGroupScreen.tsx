import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { createOrganization, type OrganizationCreate, readData } from '../../../api';
import { AppError } from '../../../lib/AppError';
import type { ScreenProps } from '../../../lib/routes';
import { useServices } from '../../../services';
import { selectOrganization } from '../../../session';
import { useOnlineAction } from '../../../sync';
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
import { membershipsQuery } from '../api';
import { FormIntro } from '../components/FormIntro';
import { isActiveAdmin } from '../sortMemberships';

/** Creates a group, or with `parentOrgId` a branch, and opens it. */
export function CreateGroupScreen({ route }: ScreenProps<'CreateGroup'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { data: memberships = [] } = useQuery(membershipsQuery);
  const ownGroups = memberships.filter(isActiveAdmin).map(({ organization }) => organization);
  const parentOrgId = route.params?.parentOrgId;
  const parentName = ownGroups.find(({ id }) => id === parentOrgId)?.name ?? '';
  const isBranch = parentOrgId !== undefined;
  const textKey = isBranch ? 'organizations.createBranch' : 'organizations.create';
  const form = useForm({
    resolver: zodResolver(z.object(createGroupNameRules(t, isBranch))),
    defaultValues: { name: parentName, branch: '' },
  });
  const create = useOnlineAction(['membership'], (body: OrganizationCreate) => readData(createOrganization({ body })));
  const { submit, isBusy, isSaved, error } = useSubmission(async ({ name, branch }: OrganizationCreate) => {
    // POST /orgs has no client id, so a retry after a lost response would create a second group.
    if (ownGroups.some(group => group.name === name && group.branch === branch)) {
      throw new AppError('group_exists', 'The user already administers an organization with this name and branch.');
    }
    const { id } = await create.mutateAsync({ name, branch, parentOrgId });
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
