import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column, FieldBox, Row, Text } from '../../../ui';
import { CODE_LENGTH, parseCode } from '../rules';

interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChange(code: string): void;
}

/** One real input, which takes pasting and SMS autofill, laid over six boxes. */
export function CodeInput({ value, hasError, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <Row aria-hidden $gap="sm">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <DigitBox key={index} $hasError={hasError} $isFocused={index === value.length}>
            <Text variant="heading" maxFontSizeMultiplier={1.4}>
              {value[index]}
            </Text>
          </DigitBox>
        ))}
      </Row>
      <HiddenInput
        autoFocus
        caretHidden
        aria-label={t('auth.code')}
        autoComplete="one-time-code"
        keyboardType="number-pad"
        value={value}
        onChangeText={text => onChange(parseCode(text, value))}
      />
    </Column>
  );
}

const DigitBox = styled(FieldBox)`
  flex: 1;
  min-height: 60px;
  padding: 0px;
  justify-content: center;
`;

// iOS ignores touches on a view that is fully transparent.
const HiddenInput = styled.TextInput`
  position: absolute;
  width: 100%;
  height: 100%;
  color: transparent;
  opacity: 0.02;
`;
