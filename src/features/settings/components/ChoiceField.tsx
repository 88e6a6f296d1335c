import { type ReactElement, useState } from 'react';
import { BottomSheet, type ChoicesProps, type FieldProps, Icon, ItemRow, PickerField } from '../../../ui';

/** Opens a sheet of `choices`. A `value` that is not among them is shown as it is. */
export function ChoiceField({ choices, value, onChange, ...props }: ChoicesProps<string> & FieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const text = choices.find(choice => choice.value === value)?.label ?? value;
  return (
    <>
      <PickerField {...props} text={text} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet isFlush title={props.label} onClose={() => setIsOpen(false)}>
          {choices.map(choice => (
            <ItemRow
              key={choice.value}
              title={choice.label}
              trailing={choice.value === value && <Icon name="check-circle" color="primary" />}
              onPress={() => {
                setIsOpen(false);
                onChange(choice.value);
              }}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
