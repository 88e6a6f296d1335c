import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import styled from 'styled-components/native';
import { getColor, spacing } from '../theme';
import { Icon, IconTile } from './Icon';
import { ImageViewer } from './ImageViewer';
import { Touchable } from './Touchable';

const ASPECT_RATIO = 0.58;

interface ImagePreviewProps {
  source: { uri: string | null; isUnavailable?: boolean };
  label: string;
  width: DimensionValue;
  hasZoomIcon?: boolean;
}

/** A screenshot in a portrait frame. A press opens it full screen. */
export function ImagePreview({ source, label, width, hasZoomIcon = false }: ImagePreviewProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { uri, isUnavailable } = source;
  return (
    <>
      <Frame
        aria-label={isUnavailable ? t('common.imageUnavailable') : label}
        disabled={!uri}
        style={{ width, aspectRatio: ASPECT_RATIO }}
        onPress={() => setIsOpen(true)}
      >
        {uri ? (
          <Picture aria-hidden source={{ uri }} resizeMode="contain" resizeMethod="resize" />
        ) : (
          <Icon name={isUnavailable ? 'image-off-outline' : 'image-outline'} size={28} color="outline" />
        )}
        {uri && hasZoomIcon ? (
          <ZoomSlot>
            <IconTile name="magnify-plus-outline" size={36} />
          </ZoomSlot>
        ) : null}
      </Frame>
      {isOpen && uri ? <ImageViewer uri={uri} label={label} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}

const Frame = styled(Touchable)`
  border: 1px solid ${getColor('border')};
  border-radius: 12px;
  background-color: ${getColor('inset')};
  align-items: center;
  justify-content: center;
  overflow: hidden;
`;

const Picture = styled.Image`
  position: absolute;
  width: 100%;
  height: 100%;
`;

const ZoomSlot = styled.View`
  position: absolute;
  right: ${spacing.xs}px;
  bottom: ${spacing.xs}px;
`;
