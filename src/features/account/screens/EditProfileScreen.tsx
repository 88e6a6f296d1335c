import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { getEditTime } from '../../../lib/serverClock';
import { useOutbox, useQueuedImage } from '../../../sync';
import {
  Avatar,
  Button,
  Card,
  createRequiredTextRule,
  DiscardGuard,
  ErrorNotice,
  FormTextField,
  Header,
  NameField,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  SubmitFooter,
  useImageDraft,
  useSubmission,
  useToast,
} from '../../../ui';
import { editProfileOperation } from '../api';
import type { MergedProfile, ProfileEditItem } from '../mergeProfileEdits';
import { useProfile } from '../useProfile';

const MAX_PHOTO_SIDE_PIXELS = 512;

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, photoUri, unsentEdit } = useProfile();
  return query.data ? (
    <ProfileForm profile={query.data} photoUri={photoUri} refusedEdit={unsentEdit?.isFailed ? unsentEdit : undefined} />
  ) : (
    <Screen header={<Header title={t('account.profile.edit')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

interface ProfileFormProps {
  profile: MergedProfile;
  photoUri: string | null;
  /** The form starts from its values and replaces it. */
  refusedEdit: ProfileEditItem | undefined;
}

function ProfileForm({ profile, photoUri, refusedEdit }: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const toast = useToast();
  const [initialName] = useState(profile.name);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: createRequiredTextRule(t('account.profile.nameRequired')) })),
    defaultValues: { name: refusedEdit?.payload.name ?? profile.name },
  });
  const photo = useImageDraft(MAX_PHOTO_SIDE_PIXELS, useQueuedImage(refusedEdit).uri);
  const isRemovalRefused = Boolean(refusedEdit?.payload.isPhotoChanged && !refusedEdit.image);
  const isPhotoChanged = photo.isDirty || photo.image !== null || isRemovalRefused;
  const hasPhoto = Boolean(isPhotoChanged ? photo.image : (profile.photo ?? profile.photoEdit?.image));

  const submission = useSubmission(async ({ name }: { name: string }) => {
    const isRenamed = name !== initialName;
    if (!isRenamed && !isPhotoChanged && !refusedEdit) {
      return;
    }
    const { isSynced } = await outbox.submit(editProfileOperation, {
      orgId: null,
      recordId: profile.id,
      payload: { name: isRenamed ? name : undefined, isPhotoChanged, updatedAt: getEditTime(profile.updatedAt) },
      image: photo.image ?? undefined,
      replacedItemId: refusedEdit?.id,
    });
    toast.showSuccess(t(isSynced ? 'account.profile.saved' : 'common.savedOffline'));
  });
  const submitForm = handleSubmit(submission.submit);

  const footer = (
    <SubmitFooter submission={submission} label={t('common.save')} isDisabled={photo.isBusy} onPress={submitForm} />
  );
  return (
    <Screen header={<Header title={t('account.profile.edit')} />} footer={footer}>
      <ScrollContent>
        <Card $align="center" $gap="md">
          <Avatar name={profile.name} photoUri={isPhotoChanged ? photo.image?.uri : photoUri} size={104} />
          <Row $wrap $gap="sm" $justify="center">
            <Button
              isCompact
              variant="tonal"
              icon="image-outline"
              label={t(hasPhoto ? 'account.profile.changePhoto' : 'account.profile.addPhoto')}
              isBusy={photo.isBusy}
              onPress={photo.pickImage}
            />
            {hasPhoto && (
              <Button isCompact variant="text" label={t('account.profile.removePhoto')} onPress={photo.removeImage} />
            )}
          </Row>
        </Card>
        <ErrorNotice {...photo.notice} />
        <FormTextField
          component={NameField}
          control={control}
          name="name"
          label={t('account.profile.name')}
          hint={t('account.profile.nameHint')}
          autoComplete="name"
          returnKeyType="done"
        />
      </ScrollContent>
      <DiscardGuard isDirty={formState.isDirty || photo.isDirty} isSaved={submission.isSaved} />
    </Screen>
  );
}
