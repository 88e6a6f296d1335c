import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { fonts, getColor, maxFontScales, sizes, spacing, typography } from '../theme';
import { IconButton } from './Button';
import { Field, FieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Names the input for a screen reader. */
  label: string;
  hasError?: boolean;
  isLarge?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A bordered input with no visible label. */
export function Input({ label, hasError, isLarge = false, leading, trailing, ...props }: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const isInSheet = useBottomSheetInternal(true) !== null;
  return (
    <FieldBox $hasError={hasError} $isFocused={isFocused}>
      {leading}
      <StyledInput
        as={isInSheet ? BottomSheetTextInput : TextInput}
        aria-label={label}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.chartBar}
        cursorColor={colors.primary}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        maxFontSizeMultiplier={isLarge ? maxFontScales.title : undefined}
        {...props}
        $isLarge={isLarge}
        onFocus={event => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
      />
      {trailing}
    </FieldBox>
  );
}

export type TextFieldProps = InputProps & FieldProps;

/** With `secureTextEntry`, it has a button that shows the text. */
export function TextField({ error, hint, secureTextEntry, ...props }: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const passwordProps = secureTextEntry && {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none' as const,
    autoCorrect: false,
    trailing: (
      <IconButton
        isPlain
        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
        color="secondaryText"
        label={t(isRevealed ? 'common.hideText' : 'common.showText')}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };
  return (
    <Field label={props.label} error={error} hint={hint}>
      <Input {...props} {...passwordProps} hasError={Boolean(error)} />
    </Field>
  );
}

export function SearchField(props: Pick<InputProps, 'label' | 'value' | 'onChangeText' | 'autoFocus'>): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      isPlain
      icon="close"
      color="secondaryText"
      label={t('common.clear')}
      onPress={() => props.onChangeText?.('')}
    />
  );
  return (
    <Input
      {...props}
      placeholder={props.label}
      maxLength={80}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="magnify" size={20} color="secondaryText" />}
      trailing={props.value ? clearButton : null}
    />
  );
}

const StyledInput = styled(TextInput)<{ $isLarge: boolean }>`
  flex: 1;
  min-width: 0px;
  min-height: ${({ multiline }) => (multiline ? 96 : sizes.touchTarget)}px;
  padding: ${({ multiline }) => (multiline ? spacing.md : 0)}px 0px;
  color: ${getColor('text')};
  font-family: ${({ $isLarge }) => fonts[$isLarge ? 'bold' : 'regular'].family};
  font-size: ${({ $isLarge }) => typography[$isLarge ? 'title' : 'body'].size}px;
`;
