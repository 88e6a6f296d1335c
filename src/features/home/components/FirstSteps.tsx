import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminDashboard } from '../../../api';
import { IconTile, ItemRow, RowGroup, Section } from '../../../ui';

/** Guides the admin of a new group, and disappears once every step is done. */
export function FirstSteps({ group }: { group: AdminDashboard }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const steps = [
    { key: 'invite', icon: 'account-plus-outline', route: 'Invite', isDone: group.activeMemberCount > 1 },
    { key: 'dues', icon: 'piggy-bank-outline', route: 'DueForm', isDone: group.hasDues },
    { key: 'event', icon: 'calendar-plus-outline', route: 'EventForm', isDone: group.hasEvents },
  ] as const;
  const remainingSteps = steps.filter(step => !step.isDone);
  return remainingSteps.length > 0 ? (
    <Section title={t('home.firstSteps')}>
      <RowGroup>
        {remainingSteps.map(({ key, icon, route }) => (
          <ItemRow
            key={key}
            title={t(`home.step.${key}.title`)}
            subtitle={t(`home.step.${key}.hint`)}
            leading={<IconTile name={icon} />}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowGroup>
    </Section>
  ) : null;
}
