import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsyncedItems } from '../../../sync';
import { IconTile, ItemRow, RowGroup } from '../../../ui';
import { LogOutDialog } from '../../auth';

/** What a user can reach without an active membership. */
export function AccountMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsyncedCount = useUnsyncedItems().length;
  const [isLoggingOut, setIsLoggingOut] = useState(false);
  return (
    <>
      <RowGroup>
        {unsyncedCount > 0 && (
          <ItemRow
            title={t('unsynced.title')}
            subtitle={t('organizations.unsyncedCount', { count: unsyncedCount })}
            leading={<IconTile name="cloud-upload-outline" tone="warning" />}
            onPress={() => navigation.navigate('UnsyncedItems')}
          />
        )}
        <ItemRow
          title={t('account.appearance.title')}
          leading={<IconTile name="translate" />}
          onPress={() => navigation.navigate('Appearance')}
        />
        <ItemRow
          title={t('support.title')}
          leading={<IconTile name="lifebuoy" />}
          onPress={() => navigation.navigate('Support')}
        />
        <ItemRow
          title={t('account.deletion.title')}
          leading={<IconTile name="account-remove-outline" tone="danger" />}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
        <ItemRow
          title={t('auth.logOut')}
          leading={<IconTile name="logout" tone="neutral" />}
          trailing={null}
          onPress={() => setIsLoggingOut(true)}
        />
      </RowGroup>
      {isLoggingOut && <LogOutDialog onClose={() => setIsLoggingOut(false)} />}
    </>
  );
}
