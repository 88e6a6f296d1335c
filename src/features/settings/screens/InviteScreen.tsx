import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createJoinLink } from '../../../lib/joinCode';
import { useServices } from '../../../services';
import { useActiveMembership } from '../../../session';
import {
  Button,
  Dialog,
  FieldPair,
  Header,
  IconTile,
  ItemRow,
  QueryView,
  RowGroup,
  Screen,
  useCopyText,
  useToast,
} from '../../../ui';
import { getSettingsQuery, useRegenerateJoinCode } from '../api';
import { JoinCodeCard } from '../components/JoinCodeCard';

export function InviteScreen(): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const copyText = useCopyText();
  const { showSuccess, showError } = useToast();
  const { orgId, organization } = useActiveMembership();
  const query = useQuery(getSettingsQuery(orgId));
  const [isRegenerating, setIsRegenerating] = useState(false);
  const { mutateAsync: regenerateJoinCode } = useRegenerateJoinCode();
  const joinCode = query.data?.joinCode ?? '';
  const link = createJoinLink(joinCode);

  function shareInvitation(): void {
    sharing.shareText(t('settings.invite.shareText', { name: organization.name, joinCode, link })).catch(showError);
  }

  return (
    <Screen
      header={<Header title={t('settings.invite.title')} />}
      footer={
        query.data && (
          <Button icon="share-variant-outline" label={t('settings.invite.share')} onPress={shareInvitation} />
        )
      }
    >
      <QueryView query={query}>
        {() => (
          <>
            <JoinCodeCard groupName={organization.name} joinCode={joinCode} />
            <FieldPair>
              <Button
                variant="tonal"
                icon="content-copy"
                label={t('settings.invite.copyCode')}
                onPress={() => copyText(joinCode)}
              />
              <Button
                variant="tonal"
                icon="link-variant"
                label={t('settings.invite.copyLink')}
                onPress={() => copyText(link)}
              />
            </FieldPair>
            <RowGroup>
              <ItemRow
                title={t('settings.invite.regenerate')}
                subtitle={t('settings.invite.regenerateHint')}
                leading={<IconTile name="refresh" tone="neutral" />}
                onPress={() => setIsRegenerating(true)}
              />
            </RowGroup>
          </>
        )}
      </QueryView>
      {isRegenerating && (
        <Dialog
          isDestructive
          title={t('settings.invite.regenerateTitle')}
          message={t('settings.invite.regenerateMessage', { joinCode })}
          confirmLabel={t('settings.invite.regenerate')}
          onConfirm={() => regenerateJoinCode().then(() => showSuccess(t('settings.invite.regenerated')))}
          onClose={() => setIsRegenerating(false)}
        />
      )}
    </Screen>
  );
}
