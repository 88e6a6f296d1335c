import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Button, Card, Column, IconTile, ImagePreview, LinkButton, Row, Text } from '../../../ui';
import type { Screenshot } from './useScreenshot';

interface ScreenshotCardProps {
  screenshot: Screenshot;
  onPick(): void;
}

export function ScreenshotCard({ screenshot: { state, image }, onPick }: ScreenshotCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card $gap="md">
      <Row $gap="lg">
        {image ? (
          <ImagePreview source={image} label={t('payments.screenshot')} width={60} />
        ) : (
          <IconTile name="image-plus-outline" size={56} />
        )}
        <Column $fill $gap="xs" $align="flex-start" aria-live="polite">
          <Text variant="strong">{t(`payments.recognition.${state}.title`)}</Text>
          <Text variant="secondary" color="secondaryText">
            {t(`payments.recognition.${state}.message`)}
          </Text>
          {image && state !== 'reading' && <LinkButton label={t('payments.changeScreenshot')} onPress={onPick} />}
        </Column>
        {state === 'reading' && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />}
      </Row>
      {!image && <Button isCompact variant="tonal" label={t('payments.chooseScreenshot')} onPress={onPick} />}
    </Card>
  );
}
