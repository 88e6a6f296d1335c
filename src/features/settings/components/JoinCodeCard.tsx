import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { createJoinLink } from '../../../lib/joinCode';
import { getColor, radii, shadows, spacing } from '../../../theme';
import { AmountText, BrandBackground, Column, QrCode, Text } from '../../../ui';

export function JoinCodeCard({ groupName, joinCode }: { groupName: string; joinCode: string }): ReactElement {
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
