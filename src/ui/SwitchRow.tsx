import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { radii } from '../theme';
import { ItemRow, type ItemRowProps } from './ItemRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<ItemRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <Touchable role="switch" aria-label={rowProps.title} aria-checked={value} onPress={() => onChange(!value)}>
      <ItemRow
        {...rowProps}
        trailing={
          <Track $isOn={value}>
            <Thumb $isOn={value} />
          </Track>
        }
      />
    </Touchable>
  );
}

const Track = styled.View<{ $isOn: boolean }>`
  width: 50px;
  padding: 3px;
  border: 2px solid ${({ theme, $isOn }) => ($isOn ? theme.colors.primary : theme.colors.outline)};
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.primary : theme.colors.inset)};
  align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
`;

const Thumb = styled.View<{ $isOn: boolean }>`
  width: 20px;
  height: 20px;
  border-radius: 10px;
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.onPrimary : theme.colors.outline)};
`;
