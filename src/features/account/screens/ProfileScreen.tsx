import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../lib/phone';
import {
  Avatar,
  Button,
  Header,
  IconTile,
  ItemRow,
  MissingData,
  Notice,
  Pill,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  StaleDataNotice,
} from '../../../ui';
import { BiometricSwitchRow, LogOutDialog, useBiometricKind } from '../../auth';
import { getSyncPill } from '../../unsynced';
import { BrandCard } from '../components/BrandCard';
import { ScheduledDeletion } from '../components/ScheduledDeletion';
import { useProfile } from '../useProfile';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, photoUri, unsentEdit } = useProfile();
  const hasBiometrics = Boolean(useBiometricKind());
  const [isLoggingOut, setIsLoggingOut] = useState(false);
  const profile = query.data;
  return (
    <Screen header={<Header title={t('account.profile.title')} />}>
      <ScrollContent onRefresh={query.refetch}>
        <StaleDataNotice query={query} />
        {profile?.deletionScheduledAt ? <ScheduledDeletion scheduledAt={profile.deletionScheduledAt} /> : null}
        {profile ? (
          <BrandCard
            image={<Avatar name={profile.name} photoUri={photoUri} size={84} />}
            title={profile.name}
            subtitle={profile.phone && formatPhone(profile.phone)}
          >
            {unsentEdit && <Pill {...getSyncPill(t, unsentEdit)} />}
            <Button
              isCompact
              variant="accent"
              icon="pencil-outline"
              label={t('account.profile.edit')}
              onPress={() => navigation.navigate('EditProfile')}
            />
          </BrandCard>
        ) : (
          <MissingData query={query} skeletonRowCount={3} />
        )}
        {unsentEdit?.isFailed && (
          <Notice
            tone="danger"
            message={t('account.profile.refused')}
            action={{ label: t('account.profile.review'), onPress: () => navigation.navigate('UnsyncedItems') }}
          />
        )}
        <Section title={t('account.profile.security')}>
          <RowGroup>
            {hasBiometrics && <BiometricSwitchRow />}
            <ItemRow
              title={t('auth.change.title')}
              leading={<IconTile name="lock-outline" />}
              onPress={() => navigation.navigate('ChangePassword')}
            />
          </RowGroup>
        </Section>
        <Section title={t('account.profile.account')}>
          <RowGroup>
            <ItemRow
              title={t('auth.logOut')}
              leading={<IconTile name="logout" tone="neutral" />}
              trailing={null}
              onPress={() => setIsLoggingOut(true)}
            />
            <ItemRow
              title={t('account.deletion.title')}
              leading={<IconTile name="account-remove-outline" tone="danger" />}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
      {isLoggingOut && <LogOutDialog onClose={() => setIsLoggingOut(false)} />}
    </Screen>
  );
}
