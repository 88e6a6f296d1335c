import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { translations } from '../../../i18n';
import { Card, Column, Section, Text } from '../../../ui';

type Term = keyof typeof translations.en.reports.definition;

export function Glossary({ terms }: { terms: Term[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('reports.glossary')}>
      <Card $gap="md">
        {terms.map(term => (
          <Column key={term} accessible>
            <Text variant="label">{t(`reports.term.${term}`)}</Text>
            <Text variant="secondary" color="secondaryText">
              {t(`reports.definition.${term}`)}
            </Text>
          </Column>
        ))}
      </Card>
    </Section>
  );
}
