import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services';
import { savePreferences, usePreferences } from '../../../session';
import { Card, Header, Row, Screen, ScrollContent, Section, Text, useToast } from '../../../ui';
import { LanguageControl } from '../../auth';
import { ThemeOption } from '../components/ThemeOption';

const OPTIONS = [
  { appearance: 'light', schemes: ['light'] },
  { appearance: 'dark', schemes: ['dark'] },
  { appearance: 'system', schemes: ['light', 'dark'] },
] as const;

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation();
  const { keyValueStorage } = useServices();
  const toast = useToast();
  const selectedAppearance = usePreferences(state => state.appearance);
  return (
    <Screen header={<Header title={t('account.appearance.title')} />}>
      <ScrollContent>
        <Section title={t('common.language')}>
          <Card>
            <LanguageControl />
          </Card>
        </Section>
        <Section title={t('account.appearance.theme')}>
          <Card>
            <Row role="radiogroup" aria-label={t('account.appearance.theme')} $gap="md" $align="flex-start">
              {OPTIONS.map(({ appearance, schemes }) => (
                <ThemeOption
                  key={appearance}
                  label={t(`account.appearance.${appearance}`)}
                  schemes={schemes}
                  isSelected={appearance === selectedAppearance}
                  onPress={() => savePreferences(keyValueStorage, { appearance }).catch(toast.showError)}
                />
              ))}
            </Row>
          </Card>
        </Section>
        <Text variant="secondary" color="secondaryText" align="center">
          {t('account.appearance.hint')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
