import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminDashboard } from '../../../api';
import { useActiveMembership } from '../../../session';
import { IconTile, ItemRow, RowGroup, Section } from '../../../ui';
import { getOrganizationQuery } from '../../organizations';

/** Guides the admin of a new group, and disappears once every required step is done. */
export function FirstSteps({ group }: { group: AdminDashboard }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId } = useActiveMembership();
  const organization = useQuery({ ...getOrganizationQuery(orgId), enabled: false }).data;
  const steps = [
    { key: 'invite', icon: 'account-plus-outline', route: 'Invite', isDone: group.activeMemberCount > 1 },
    { key: 'upi', icon: 'qrcode', route: 'GroupSettings', isDone: organization?.upiId !== null },
    { key: 'dues', icon: 'piggy-bank-outline', route: 'DueForm', isDone: group.hasDues },
    { key: 'event', icon: 'calendar-plus-outline', route: 'EventForm', isDone: group.hasEvents },
  ] as const;
  const remainingSteps = steps.filter(step => !step.isDone);
  // The UPI step is optional, because a group may take only cash.
  return remainingSteps.some(step => step.key !== 'upi') ? (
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
