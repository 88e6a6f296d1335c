import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import styled, { css } from 'styled-components/native';
import { getColor, radii, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { Column, Row } from './layout';
import { useAnnouncement } from './useAnnouncement';

const MIN_PAIR_WIDTH = 350;

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, error, hint, children }: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <Body>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="secondary" color="danger" role="alert" aria-live="assertive">
          {error}
        </Text>
      ) : null}
      {!error && hint ? (
        <Text variant="secondary" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </Body>
  );
}

/** Two fields side by side, or one above the other on a narrow screen or with large text. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_PAIR_WIDTH ? (
    <Column $gap="md">{children}</Column>
  ) : (
    <Row $gap="md" $align="flex-start">
      {Children.map(children, child => (
        <Column $fill>{child}</Column>
      ))}
    </Row>
  );
}

interface PickerFieldProps extends FieldProps {
  text: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
}

/** Looks like an input, and opens a sheet or a picker. */
export function PickerField(props: PickerFieldProps): ReactElement {
  const { label, error, text, placeholder = '', icon = 'chevron-down', onPress } = props;
  return (
    <Field label={label} error={error} hint={props.hint}>
      <PressableBox
        aria-label={`${label}: ${text ?? placeholder}`}
        $hasError={Boolean(error)}
        onPress={() => onPress()}
      >
        <Column $fill>
          <Text color={text ? 'text' : 'secondaryText'} numberOfLines={2}>
            {text ?? placeholder}
          </Text>
        </Column>
        <Icon name={icon} size={20} color="primary" />
      </PressableBox>
    </Field>
  );
}

interface BoxState {
  $hasError?: boolean;
  $isFocused?: boolean;
}

// The thicker border of a focused box is taken from its padding, so that the text does not move.
const boxStyle = css<BoxState>`
  min-height: ${sizes.control}px;
  padding: 0px ${({ $isFocused }) => spacing.md + ($isFocused ? 0 : 1)}px;
  border-width: ${({ $isFocused }) => ($isFocused ? 2 : 1)}px;
  border-color: ${({ theme, $hasError, $isFocused }) =>
    theme.colors[$hasError ? 'danger' : $isFocused ? 'primary' : 'outline']};
  border-radius: ${radii.field}px;
  background-color: ${getColor('surface')};
  flex-direction: row;
  align-items: center;
  gap: 6px;
`;

export const FieldBox = styled.View<BoxState>`
  ${boxStyle}
`;

const PressableBox = styled(Touchable)<BoxState>`
  ${boxStyle}
`;

const Body = styled.View`
  gap: 6px;
`;
