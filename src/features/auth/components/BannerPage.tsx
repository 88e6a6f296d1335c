import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { getColor, spacing } from '../../../theme';
import { BrandBackground, Column, Mark, Text } from '../../../ui';

interface BannerPageProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** The brand banner, above the page's actions. The caller sets a light status bar. */
export function BannerPage({ title, message, children }: BannerPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Page bounces={false}>
      <Banner style={{ paddingTop: insets.top + spacing.xxl }}>
        <BrandBackground markSize={400} />
        <Mark size={80} />
        <Column $gap="sm">
          <Text variant="headline" color="onBrand" role="heading">
            {title}
          </Text>
          <Text variant="section" font="regular" color="brandLabel">
            {message}
          </Text>
        </Column>
      </Banner>
      <Actions style={{ paddingBottom: insets.bottom + spacing.lg }}>{children}</Actions>
    </Page>
  );
}

const Page = styled.ScrollView.attrs({ contentContainerStyle: { flexGrow: 1 } })`
  background-color: ${getColor('background')};
`;

const Banner = styled.View`
  flex-grow: 1;
  padding: 36px 28px;
  border-bottom-left-radius: 36px;
  border-bottom-right-radius: 36px;
  justify-content: flex-end;
  gap: ${spacing.xl}px;
  overflow: hidden;
`;

const Actions = styled.View`
  padding: ${spacing.xl}px ${spacing.lg}px;
  gap: ${spacing.md}px;
`;
