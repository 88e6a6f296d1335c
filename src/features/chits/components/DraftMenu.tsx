import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChitDetail } from '../../../api';
import { useActiveMembership } from '../../../session';
import { Dialog, IconButton, MenuSheet, useToast } from '../../../ui';
import { useDiscardChit } from '../api';

export function DraftMenu({ chit }: { chit: ChitDetail }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const discardChit = useDiscardChit(useActiveMembership().orgId);
  const [isOpen, setIsOpen] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <>
      <IconButton icon="dots-vertical" label={t('chits.detail.menu')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title={chit.name}
          actions={[
            {
              icon: 'pencil-outline',
              label: t('chits.edit.header'),
              onPress: () => navigation.navigate('ChitForm', { chit }),
            },
            {
              icon: 'ticket-outline',
              label: t('chits.assign.open'),
              onPress: () => navigation.navigate('ChitAssignment', { chit }),
            },
            {
              icon: 'delete-outline',
              label: t('chits.discard.confirm'),
              isDestructive: true,
              onPress: () => setIsDiscarding(true),
            },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
      {isDiscarding && (
        <Dialog
          isDestructive
          title={t('chits.discard.title', { name: chit.name })}
          message={t('chits.discard.message')}
          confirmLabel={t('chits.discard.confirm')}
          onConfirm={async () => {
            await discardChit.mutateAsync(chit.id);
            toast.showSuccess(t('chits.discard.done'));
            navigation.goBack();
          }}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}
