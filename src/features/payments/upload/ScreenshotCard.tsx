import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { SignedImage } from '../../../api';
import { useCachedImage } from '../../../sync';
import { Button, Card, Column, IconTile, ImagePreview, LinkButton, Row, Text } from '../../../ui';
import { hasImage, type ScreenshotPicker } from './useScreenshot';

interface ScreenshotCardProps {
  picker: ScreenshotPicker;
  /** The server's image of the payment being edited. */
  storedImage: SignedImage | null;
  isOptional: boolean;
}

export function ScreenshotCard({ picker, storedImage, isOptional }: ScreenshotCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { screenshot, isReading, pickScreenshot, removeScreenshot } = picker;
  const storedSource = useCachedImage(storedImage, 'full');
  const isAttached = hasImage(screenshot);
  const state = getCardState(picker, isOptional);
  return (
    <Card $gap="md">
      <Row $gap="lg">
        {isAttached ? (
          <ImagePreview source={screenshot.image ?? storedSource} label={t('payments.screenshot')} width={56} />
        ) : (
          <IconTile name="image-plus-outline" size={48} />
        )}
        <Column $fill $gap="xs" $align="flex-start" aria-live="polite">
          <Text variant="strong">{t(`payments.recognition.${state}.title`)}</Text>
          <Text variant="secondary" color="secondaryText">
            {t(`payments.recognition.${state}.message`)}
          </Text>
          {isAttached && !isReading && (
            <Row $wrap $gap="lg">
              <LinkButton label={t('payments.changeScreenshot')} onPress={pickScreenshot} />
              {isOptional && <LinkButton label={t('payments.removeScreenshot')} onPress={removeScreenshot} />}
            </Row>
          )}
        </Column>
        {isReading && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />}
      </Row>
      {!isAttached && (
        <Button isCompact variant="tonal" label={t('payments.chooseScreenshot')} onPress={pickScreenshot} />
      )}
    </Card>
  );
}

type CardState = 'idle' | 'optional' | 'reading' | 'read' | 'unread' | 'attached';

function getCardState({ screenshot, isReading }: ScreenshotPicker, isOptional: boolean): CardState {
  const { receipt } = screenshot;
  if (isReading) {
    return 'reading';
  }
  if (!hasImage(screenshot)) {
    return isOptional ? 'optional' : 'idle';
  }
  if (!receipt) {
    return 'attached';
  }
  return (receipt.amountPaise ?? receipt.amountCandidatesPaise ?? receipt.referenceId) ? 'read' : 'unread';
}
