import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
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
  createRequiredTextRule,
  DiscardGuard,
  ErrorNotice,
  FormTextField,
  Header,
  Screen,
  ScrollContent,
  useSubmission,
} from '../../../ui';
import { membershipsQuery } from '../api';
import { FormIntro } from '../components/FormIntro';
import { createGroupNameRules, MAX_GROUP_NAME_LENGTH } from '../groupName';
import { isActiveAdmin } from '../sortMemberships';

/** Creates a group, or with `parentOrgId` a branch, and opens it. */
export function CreateGroupScreen({ route }: ScreenProps<'CreateGroup'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { data: memberships = [] } = useQuery(membershipsQuery);
  const ownGroups = memberships.filter(isActiveAdmin).map(({ organization }) => organization);
  const parentOrgId = route.params?.parentOrgId;
  const parentName = ownGroups.find(({ id }) => id === parentOrgId)?.name ?? '';
  const textKey = parentOrgId ? 'organizations.createBranch' : 'organizations.create';
  const rules = createGroupNameRules(t);
  const branchRule = parentOrgId ? createRequiredTextRule(t('organizations.branchRequired')) : rules.branch;
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(z.object({ ...rules, branch: branchRule })),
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
      footer={<Button label={t(`${textKey}.submit`)} isBusy={isBusy} onPress={handleSubmit(submit)} />}
    >
      <ScrollContent>
        <FormIntro
          icon={parentOrgId ? 'source-branch' : 'account-group-outline'}
          message={t(`${textKey}.message`, { name: parentName })}
        />
        <FormTextField
          control={control}
          name="name"
          label={t('organizations.groupName')}
          maxLength={MAX_GROUP_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('branch')}
        />
        <FormTextField
          control={control}
          name="branch"
          label={t(parentOrgId ? 'organizations.branch' : 'organizations.optionalBranch')}
          hint={t('organizations.branchHint')}
          maxLength={MAX_GROUP_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={handleSubmit(submit)}
        />
        <ErrorNotice error={error} />
      </ScrollContent>
      <DiscardGuard isDirty={formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}
