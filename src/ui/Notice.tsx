import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { type ColorName, radii, spacing, type Tone, toneColorNames } from '../theme';
import { LinkButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Column } from './layout';
import { useAnnouncement } from './useAnnouncement';
import { useErrorText } from './useErrorText';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'check-circle-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  info: 'information-outline',
  neutral: 'information-outline',
};

export interface Action {
  label: string;
  onPress(): void;
}

interface NoticeProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: Action;
}

export function Notice({ tone, message, title, icon = TONE_ICONS[tone], action }: NoticeProps): ReactElement {
  const { foreground, tint } = toneColorNames[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <Body $tint={tint} role={tone === 'danger' ? 'alert' : undefined} aria-live="polite">
      <Icon name={icon} size={20} color={foreground} />
      <Column $fill>
        {title ? (
          <Text variant="label" font="bold" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" color={foreground}>
          {message}
        </Text>
        {action && <LinkButton hasChevron {...action} color={foreground} />}
      </Column>
    </Body>
  );
}

/** Says what went wrong and what to do. Renders nothing without an error. */
export function ErrorNotice({ error, action }: { error: unknown; action?: Action }): ReactElement | null {
  const getErrorText = useErrorText();
  return error ? <Notice tone="danger" message={getErrorText(error)} action={action} /> : null;
}

const Body = styled.View<{ $tint: ColorName }>`
  padding: ${spacing.md}px;
  border-radius: ${radii.field}px;
  background-color: ${({ theme, $tint }) => theme.colors[$tint]};
  flex-direction: row;
  gap: 10px;
`;
