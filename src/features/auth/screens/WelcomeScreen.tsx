import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useSession } from '../../../session';
import { spacing } from '../../../theme';
import { Button, Column, LightStatusBar, Notice, Row, Text } from '../../../ui';
import { BannerPage } from '../components/BannerPage';
import { LanguageControl } from '../components/LanguageControl';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasTimedOut = useSession(state => state.hasTimedOut);
  return (
    <BannerPage title={t('common.appName')} message={t('auth.tagline')}>
      <LightStatusBar />
      {hasTimedOut && <Notice tone="info" message={t('errors.session_expired')} />}
      <LanguageRow>
        <Column $fill>
          <Text variant="strong">{t('common.language')}</Text>
        </Column>
        <Column $fill>
          <LanguageControl />
        </Column>
      </LanguageRow>
      <Button label={t('auth.login.member')} onPress={() => navigation.navigate('PhoneEntry', { role: 'member' })} />
      <Button
        variant="tonal"
        label={t('auth.login.admin')}
        onPress={() => navigation.navigate('PhoneEntry', { role: 'admin' })}
      />
      <Button variant="text" label={t('auth.register.invitation')} onPress={() => navigation.navigate('Register')} />
    </BannerPage>
  );
}

const LanguageRow = styled(Row)`
  margin-bottom: ${spacing.md}px;
`;
