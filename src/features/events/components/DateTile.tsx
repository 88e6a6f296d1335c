import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { type ColorName, type Tone, toneColorNames } from '../../../theme';
import { Text, useFormat } from '../../../ui';

export function DateTile({ date, tone = 'primary' }: { date: string; tone?: Tone }): ReactElement {
  const { formatPattern } = useFormat();
  // Hindi readers do not know the months by their abbreviations.
  const monthPattern = useTranslation().i18n.language === 'hi' ? 'LLLL' : 'LLL';
  const { foreground, tint } = toneColorNames[tone];
  return (
    <Tile $tint={tint}>
      <Text adjustsFontSizeToFit variant="pill" color={foreground} numberOfLines={1} allowFontScaling={false}>
        {formatPattern(date, monthPattern).toUpperCase()}
      </Text>
      <Text variant="section" color={foreground} allowFontScaling={false}>
        {formatPattern(date, 'd')}
      </Text>
    </Tile>
  );
}

const Tile = styled.View<{ $tint: ColorName }>`
  width: 46px;
  height: 50px;
  border-radius: 13px;
  background-color: ${({ theme, $tint }) => theme.colors[$tint]};
  align-items: center;
  justify-content: center;
`;
