import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { BrandBackground, Column, Header, LightStatusBar } from '../../../ui';

const CONTENT_OVERLAP = 64;

/** A `Header` on the brand gradient, which extends behind the status bar and the top of the content. */
export function BrandHeader({ trailing }: { trailing?: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Column>
      <LightStatusBar />
      <Backdrop style={{ top: -top }}>
        <BrandBackground />
      </Backdrop>
      <Header trailing={trailing} />
    </Column>
  );
}

const Backdrop = styled.View`
  position: absolute;
  left: 0px;
  right: 0px;
  bottom: -${CONTENT_OVERLAP}px;
  pointer-events: none;
`;
