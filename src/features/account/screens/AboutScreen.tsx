import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '../../../lib/AppError';
import { useServices } from '../../../services';
import { Card, Column, Header, LinkButton, Mark, Screen, ScrollContent, Section, Text, useToast } from '../../../ui';
import { BrandCard } from '../components/BrandCard';
import { FactList } from '../components/FactList';

const FONT_LICENCE_URL = 'https://openfontlicense.org';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { deviceInfo, links } = useServices();
  const toast = useToast();

  async function openFontLicence(): Promise<void> {
    if (!(await links.openUrl(FONT_LICENCE_URL))) {
      toast.showError(new AppError('browser_missing', `No app can open ${FONT_LICENCE_URL}.`));
    }
  }

  return (
    <Screen header={<Header title={t('account.about.title')} />}>
      <ScrollContent>
        <BrandCard
          image={<Mark size={64} />}
          title={t('common.appName')}
          subtitle={t('account.about.version', { version: deviceInfo.getAppVersion() })}
        />
        <FactList
          title={t('account.about.doesTitle')}
          tone="primary"
          facts={[
            { icon: 'book-open-outline', text: t('account.about.keepsBooks') },
            { icon: 'text-recognition', text: t('account.about.readsScreenshots') },
            { icon: 'cloud-off-outline', text: t('account.about.worksOffline') },
          ]}
        />
        <FactList
          title={t('account.about.doesNotTitle')}
          tone="warning"
          facts={[
            { icon: 'bank-off-outline', text: t('account.about.holdsNoMoney') },
            { icon: 'file-search-outline', text: t('account.about.checksNoBank') },
            { icon: 'shield-key-outline', text: t('account.about.asksNoPin') },
          ]}
        />
        <Section title={t('account.about.licenceTitle')}>
          <Card>
            <Column $gap="sm" $align="flex-start">
              <Text variant="secondary" color="secondaryText">
                {t('account.about.fontLicence')}
              </Text>
              <LinkButton label={t('account.about.readLicence')} onPress={openFontLicence} />
            </Column>
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
