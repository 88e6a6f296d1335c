import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Decorative. Put it inside a `Checkbox`. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon name={isChecked ? 'check-circle' : 'circle-outline'} size={28} color={isChecked ? 'primary' : 'outline'} />
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  style?: StyleProp<ViewStyle>;
  /** Usually an `ItemRow` with a `CheckMark`. */
  children: ReactNode;
}

export function Checkbox({ label, isChecked, onChange, ...props }: CheckboxProps): ReactElement {
  return (
    <Touchable
      {...props}
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    />
  );
}
