import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useSession } from '../../../session';
import { getColor, spacing } from '../../../theme';
import { BrandBackground, Button, Column, LightStatusBar, Mark, Notice, Row, Text } from '../../../ui';
import { LanguageControl } from '../components/LanguageControl';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasTimedOut = useSession(state => state.hasTimedOut);
  return (
    <Page bounces={false}>
      <LightStatusBar />
      <Banner style={{ paddingTop: insets.top + spacing.xxl }}>
        <BrandBackground markSize={400} />
        <Mark size={80} />
        <Column $gap="sm">
          <Text variant="headline" color="onBrand" role="heading">
            {t('common.appName')}
          </Text>
          <Text variant="section" font="regular" color="brandLabel">
            {t('auth.tagline')}
          </Text>
        </Column>
      </Banner>
      <Actions style={{ paddingBottom: insets.bottom + spacing.lg }}>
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
      </Actions>
    </Page>
  );
}

const Page = styled.ScrollView.attrs({ contentContainerStyle: { flexGrow: 1 } })`
  background-color: ${getColor('background')};
`;

const Banner = styled.View`
  flex-grow: 1;
  padding: 36px 28px;
  border-bottom-left-radius: 36px;
  border-bottom-right-radius: 36px;
  justify-content: flex-end;
  gap: ${spacing.xl}px;
  overflow: hidden;
`;

const Actions = styled.View`
  padding: ${spacing.xl}px ${spacing.lg}px;
  gap: ${spacing.md}px;
`;

const LanguageRow = styled(Row)`
  margin-bottom: ${spacing.md}px;
`;
