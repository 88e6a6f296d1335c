import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { PaymentListItem } from '../../../api';
import { useCachedImage } from '../../../sync';
import { getColor, sizes } from '../../../theme';
import { Icon, ImageViewer, Touchable } from '../../../ui';
import { getMemberName } from '../describePayment';

/** Downloads the full image only when it is pressed. */
export function ProofThumbnail({ payment }: { payment: PaymentListItem }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { uri } = useCachedImage(payment.image, 'thumbnail');
  const fullImage = useCachedImage(isOpen ? payment.image : null, 'full');
  const label = t('verification.screenshotOf', { name: getMemberName(payment) });
  const emptyIcon = payment.method === 'cash' ? 'cash' : 'image-off-outline';
  return (
    <>
      <Frame aria-label={label} aria-hidden={!uri} disabled={!uri} onPress={() => setIsOpen(true)}>
        {uri ? (
          <Picture aria-hidden source={{ uri }} resizeMode="cover" />
        ) : (
          <Icon name={payment.image ? 'image-outline' : emptyIcon} color="secondaryText" />
        )}
      </Frame>
      {isOpen && uri ? <ImageViewer uri={fullImage.uri ?? uri} label={label} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}

const Frame = styled(Touchable)`
  width: ${sizes.touchTarget}px;
  height: 72px;
  border: 1px solid ${getColor('border')};
  border-radius: 10px;
  background-color: ${getColor('inset')};
  align-items: center;
  justify-content: center;
  overflow: hidden;
`;

const Picture = styled.Image`
  width: 100%;
  height: 100%;
`;
