import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../ui';

/** Opens a new ticket about the plan, addressed to the operator. */
export function useContactSupportAction(): Action {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('settings.plans.contactSupport'),
    onPress: () =>
      navigation.navigate('NewTicket', { recipient: 'operator', subject: t('settings.plans.ticketSubject') }),
  };
}
