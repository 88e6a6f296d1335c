import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services';
import { savePreferences, usePreferences } from '../../../session';
import { IconButton, useFormat } from '../../../ui';

const MASK = '••••';

/** The text that replaces every amount on Home, or undefined while amounts are shown. */
export function useAmountMask(): string | undefined {
  return usePreferences(state => state.areAmountsHidden) ? MASK : undefined;
}

export function useMaskedMoney(): (paise: number) => string {
  const mask = useAmountMask();
  const { formatMoney } = useFormat();
  return paise => mask ?? formatMoney(paise);
}

export function PrivacyButton(): ReactElement {
  const { t } = useTranslation();
  const { keyValueStorage } = useServices();
  const isHidden = useAmountMask() !== undefined;
  return (
    <IconButton
      isPlain
      icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
      color="onBrand"
      label={t(isHidden ? 'home.showAmounts' : 'home.hideAmounts')}
      onPress={() => savePreferences(keyValueStorage, { areAmountsHidden: !isHidden })}
    />
  );
}
