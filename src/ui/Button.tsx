import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { type ColorName, getColor, radii, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryTint', foreground: 'primary' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  accent: { background: 'accent', foreground: 'onAccent' },
  text: { background: null, foreground: 'primary' },
} as const;
const DISABLED_COLORS = { background: 'inset', foreground: 'secondaryText' } as const;
const COMPACT_HEIGHT = 40;
const ICON_BUTTON_SIZE = 42;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** For a button inside a card or a row. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Names the record when `label` alone does not, as in a list of Approve buttons. */
  accessibilityLabel?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'primary', icon, isCompact = false, isBusy = false, isDisabled = false } = props;
  const theme = useTheme();
  const { background, foreground } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <ButtonBody
      $background={variant === 'text' ? null : background}
      $isCompact={isCompact}
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isCompact ? (sizes.touchTarget - COMPACT_HEIGHT) / 2 : 0}
      onPress={() => props.onPress()}
    >
      {isBusy && <ActivityIndicator aria-hidden color={theme.colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="strong" color={foreground} align="center">
        {label}
      </Text>
    </ButtonBody>
  );
}

/** A text link that lines up with the text around it. */
export function LinkButton({ label, onPress, color = 'primary', hasChevron = false }: LinkButtonProps): ReactElement {
  return (
    <LinkBody hitSlop={spacing.md} onPress={() => onPress()}>
      <Text variant="strong" color={color}>
        {label}
      </Text>
      {hasChevron && <Icon name="chevron-right" size={20} color={color} />}
    </LinkBody>
  );
}

interface LinkButtonProps extends Pick<ButtonProps, 'label' | 'onPress'> {
  color?: ColorName;
  /** Marks a link that has the colour of the text around it. */
  hasChevron?: boolean;
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled'> {
  icon: IconName;
  color?: ColorName;
  /** Omits the bordered square. */
  isPlain?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
  isPlain = false,
}: IconButtonProps): ReactElement {
  const Body = isPlain ? PlainIconBody : BorderedIconBody;
  return (
    <Body
      aria-label={label}
      disabled={isDisabled}
      hitSlop={(sizes.touchTarget - ICON_BUTTON_SIZE) / 2}
      onPress={() => onPress()}
    >
      <Icon name={icon} color={isDisabled ? 'outline' : color} />
    </Body>
  );
}

const ButtonBody = styled(Touchable)<{ $background: ColorName | null; $isCompact: boolean }>`
  max-width: 100%;
  min-height: ${({ $isCompact }) => ($isCompact ? COMPACT_HEIGHT : sizes.control)}px;
  padding: ${spacing.xs}px ${({ $isCompact }) => ($isCompact ? spacing.lg : 20)}px;
  border-radius: ${sizes.control / 2}px;
  background-color: ${({ theme, $background }) => ($background ? theme.colors[$background] : 'transparent')};
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
`;

const LinkBody = styled(Touchable)`
  min-height: ${spacing.xl}px;
  max-width: 100%;
  flex-direction: row;
  align-items: center;
  flex-shrink: 1;
`;

const PlainIconBody = styled(Touchable)`
  width: ${ICON_BUTTON_SIZE}px;
  height: ${ICON_BUTTON_SIZE}px;
  align-items: center;
  justify-content: center;
`;

const BorderedIconBody = styled(PlainIconBody)`
  border: 1px solid ${getColor('border')};
  border-radius: ${radii.field}px;
  background-color: ${getColor('surface')};
`;
