import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { Avatar, Button, IconTile, ItemRow, RowGroup, Screen, ScrollContent, Section, TabHeader } from '../../../ui';
import { useProfile } from '../../account';
import { LogOutDialog } from '../../auth';
import { SyncBadge } from '../../unsynced';

const MENU = [
  { section: 'money', route: 'AdminBalances', icon: 'wallet-outline', isAdminOnly: true },
  { section: 'money', route: 'Passbook', icon: 'book-account-outline', isAdminOnly: false },
  { section: 'money', route: 'Transactions', icon: 'history', isAdminOnly: false },
  { section: 'money', route: 'Dues', icon: 'clipboard-text-outline', isAdminOnly: false },
  { section: 'money', route: 'Schedules', icon: 'calendar-sync-outline', isAdminOnly: false },
  { section: 'money', route: 'Loans', icon: 'hand-coin-outline', isAdminOnly: false },
  { section: 'money', route: 'Chits', icon: 'gavel', isAdminOnly: false },
  { section: 'books', route: 'CashBook', icon: 'book-open-outline', isAdminOnly: false },
  { section: 'books', route: 'Savings', icon: 'piggy-bank-outline', isAdminOnly: true },
  { section: 'books', route: 'Reports', icon: 'chart-box-outline', isAdminOnly: false },
  { section: 'books', route: 'BankMatching', icon: 'bank-check', isAdminOnly: true },
  { section: 'group', route: 'GroupSettings', icon: 'cog-outline', isAdminOnly: true },
  { section: 'group', route: 'Invite', icon: 'account-plus-outline', isAdminOnly: true },
  { section: 'group', route: 'MemberImport', icon: 'file-upload-outline', isAdminOnly: true },
  { section: 'group', route: 'Plans', icon: 'star-outline', isAdminOnly: true },
  { section: 'group', route: 'Activity', icon: 'timeline-text-outline', isAdminOnly: true },
  { section: 'group', route: 'SupportInbox', icon: 'inbox-outline', isAdminOnly: true },
  { section: 'app', route: 'Appearance', icon: 'translate', isAdminOnly: false },
  { section: 'app', route: 'Support', icon: 'lifebuoy', isAdminOnly: false },
  { section: 'app', route: 'About', icon: 'information-outline', isAdminOnly: false },
] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useActiveMembership();
  const { query, photoUri } = useProfile();
  const profile = query.data;
  const [isLoggingOut, setIsLoggingOut] = useState(false);
  const items = MENU.filter(item => isAdmin || !item.isAdminOnly);
  const sections = [...new Set(items.map(item => item.section))];
  return (
    <Screen header={<TabHeader title={t('common.tabs.More')} trailing={<SyncBadge />} />}>
      <ScrollContent>
        <RowGroup>
          <ItemRow
            title={profile?.name ?? t('more.viewProfile')}
            subtitle={profile && t(profile.deletionScheduledAt ? 'more.deletionScheduled' : 'more.viewProfile')}
            leading={<Avatar name={profile?.name ?? ''} photoUri={photoUri} size={56} />}
            onPress={() => navigation.navigate('Profile')}
          />
        </RowGroup>
        {sections.map(section => (
          <Section key={section} title={t(`more.${section}`)}>
            <RowGroup>
              {items
                .filter(item => item.section === section)
                .map(({ route, icon }) => (
                  <ItemRow
                    key={route}
                    title={t(`more.item.${route}`)}
                    leading={<IconTile name={icon} />}
                    onPress={() => navigation.navigate(route)}
                  />
                ))}
            </RowGroup>
          </Section>
        ))}
        <Button variant="danger" icon="logout" label={t('auth.logOut')} onPress={() => setIsLoggingOut(true)} />
      </ScrollContent>
      {isLoggingOut && <LogOutDialog onClose={() => setIsLoggingOut(false)} />}
    </Screen>
  );
}
