import type { ReactElement } from 'react';
import { BrandBackground, Mark } from './brand';
import { Column } from './layout';

/** Continues the native launch screen while stored data loads. */
export function Splash(): ReactElement {
  return (
    <Column $fill $align="center" $justify="center">
      <BrandBackground />
      <Mark size={96} />
    </Column>
  );
}
