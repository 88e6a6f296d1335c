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
  const hasMembers = group.activeMemberCount > 1;
  // The UPI id is not required, because a group may take only cash.
  const isComplete = hasMembers && group.hasDues && group.hasEvents;
  const organization = useQuery({ ...getOrganizationQuery(orgId), enabled: !isComplete }).data;
  const steps = [
    { key: 'invite', icon: 'account-plus-outline', route: 'Invite', isDone: hasMembers },
    { key: 'upi', icon: 'qrcode', route: 'GroupSettings', isDone: organization?.upiId !== null },
    { key: 'dues', icon: 'piggy-bank-outline', route: 'ScheduleForm', isDone: group.hasDues },
    { key: 'event', icon: 'calendar-plus-outline', route: 'EventForm', isDone: group.hasEvents },
  ] as const;
  const remainingSteps = steps.filter(step => !step.isDone);
  return isComplete ? null : (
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
  );
}
