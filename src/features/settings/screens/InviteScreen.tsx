import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { readData, regenerateJoinCode } from '../../../api';
import { createJoinLink } from '../../../lib/joinCode';
import { useServices } from '../../../services';
import { useActiveMembership } from '../../../session';
import { useOnlineAction } from '../../../sync';
import { getColor, radii, shadows, spacing } from '../../../theme';
import {
  AmountText,
  BrandBackground,
  Button,
  Column,
  Dialog,
  FieldPair,
  Header,
  IconTile,
  ItemRow,
  QrCode,
  QueryView,
  RowGroup,
  Screen,
  Text,
  useToast,
} from '../../../ui';
import { getSettingsQuery } from '../api';

export function InviteScreen(): ReactElement {
  const { t } = useTranslation();
  const { clipboard, sharing } = useServices();
  const { showSuccess, showError } = useToast();
  const { orgId, organization } = useActiveMembership();
  const query = useQuery(getSettingsQuery(orgId));
  const [isRegenerating, setIsRegenerating] = useState(false);
  const regenerate = useOnlineAction(['organization'], (_input: void) =>
    readData(regenerateJoinCode({ path: { orgId } })),
  );
  const joinCode = query.data?.joinCode ?? '';
  const link = createJoinLink(joinCode);

  function copyText(text: string): void {
    clipboard.copyText(text);
    showSuccess(t('common.copied'));
  }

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
          onConfirm={() => regenerate.mutateAsync().then(() => showSuccess(t('settings.invite.regenerated')))}
          onClose={() => setIsRegenerating(false)}
        />
      )}
    </Screen>
  );
}

function JoinCodeCard({ groupName, joinCode }: { groupName: string; joinCode: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <CardBody $align="center" $gap="lg" style={shadows.floating}>
      <BrandBackground markSize={180} />
      <Text variant="section" color="onBrand" align="center">
        {groupName}
      </Text>
      <QrCode value={createJoinLink(joinCode)} label={t('settings.invite.qrLabel')} />
      <Column $align="center">
        <Text variant="secondary" color="brandLabel">
          {t('organizations.joinCode')}
        </Text>
        <CodeText variant="headline" color="onBrand" aria-label={[...joinCode].join(' ')}>
          {joinCode}
        </CodeText>
      </Column>
      <Text variant="secondary" color="brandLabel" align="center">
        {t('settings.invite.instructions')}
      </Text>
    </CardBody>
  );
}

const CardBody = styled(Column)`
  padding: ${spacing.xl}px ${spacing.lg}px;
  border-radius: ${radii.summary}px;
  background-color: ${getColor('brandStart')};
  overflow: hidden;
`;

const CodeText = styled(AmountText)`
  letter-spacing: 2px;
`;
