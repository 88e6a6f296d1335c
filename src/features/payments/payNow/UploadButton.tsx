import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, useImagePicker } from '../../../ui';

interface UploadButtonProps {
  hasUpiId: boolean;
  targetId?: string;
  /** Prefills the form that opens without a screenshot. */
  amountPaise?: number;
}

/** Opens the payment form with a picked screenshot, or without one if there is no UPI id, since the member may pay cash. */
export function UploadButton({ hasUpiId, targetId, amountPaise }: UploadButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickImage, notice } = useImagePicker();

  async function pickScreenshot(): Promise<void> {
    const image = await pickImage();
    if (image) {
      navigation.dispatch(StackActions.replace('UploadPayment', { image, targetId }));
    }
  }

  return hasUpiId ? (
    <>
      <ErrorNotice {...notice} />
      <Button icon="image-plus-outline" label={t('payments.payNow.upload')} onPress={pickScreenshot} />
    </>
  ) : (
    <Button
      label={t('payments.payNow.paid')}
      onPress={() => navigation.dispatch(StackActions.replace('UploadPayment', { targetId, amountPaise }))}
    />
  );
}
