import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline, useUnsyncedItems } from '../../../sync';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import { Pill, type PillProps, Touchable } from '../../../ui';

export function SyncBadge(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useUnsyncedItems();
  const connectionPill: PillProps = useIsOnline()
    ? { label: t('unsynced.online'), tone: 'success' }
    : { label: t('unsynced.offline'), tone: 'neutral' };
  const countPill: PillProps = {
    label: t('unsynced.toSync', { count: items.length }),
    tone: items.some(item => item.isFailed) ? 'danger' : 'info',
  };
  const pill = items.length > 0 ? countPill : connectionPill;
  return (
    <Touchable
      aria-label={t('unsynced.badgeLabel', { status: pill.label })}
      hitSlop={13}
      onPress={() => navigation.navigate('UnsyncedItems')}
    >
      <Pill {...pill} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} />
    </Touchable>
  );
}
