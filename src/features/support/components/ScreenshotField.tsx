import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, ErrorNotice, Field, type ImageDraft, ImagePreview, Row } from '../../../ui';

export function ScreenshotField({ draft }: { draft: ImageDraft }): ReactElement {
  const { t } = useTranslation();
  const pickButton = (
    <Button
      isCompact={draft.image !== null}
      variant="tonal"
      icon="image-outline"
      label={t(draft.image ? 'support.form.changeScreenshot' : 'support.form.addScreenshot')}
      isBusy={draft.isBusy}
      onPress={draft.pickImage}
    />
  );
  return (
    <Field label={t('support.form.screenshot')}>
      {draft.image ? (
        <Card>
          <Row $gap="lg">
            <ImagePreview source={draft.image} label={t('support.screenshot')} width={64} />
            <Column $fill $gap="sm">
              {pickButton}
              <Button isCompact variant="text" label={t('support.form.removeScreenshot')} onPress={draft.removeImage} />
            </Column>
          </Row>
        </Card>
      ) : (
        pickButton
      )}
      <ErrorNotice {...draft.notice} />
    </Field>
  );
}
