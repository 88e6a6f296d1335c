import { type ReactElement, useState } from 'react';
import {
  BottomSheet,
  type ChoicesProps,
  Column,
  Divider,
  type FieldProps,
  Icon,
  ItemRow,
  PickerField,
} from '../../../ui';

/** Opens a sheet of `choices`. A `value` that is not among them is shown as it is. */
export function ChoiceField({ choices, value, onChange, ...props }: ChoicesProps<string> & FieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const text = choices.find(choice => choice.value === value)?.label ?? value;
  return (
    <>
      <PickerField {...props} text={text} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet isFlush title={props.label} onClose={() => setIsOpen(false)}>
          {choices.map((choice, index) => (
            <Column key={choice.value}>
              {index > 0 && <Divider />}
              <ItemRow
                title={choice.label}
                trailing={choice.value === value && <Icon name="check-circle" color="primary" />}
                onPress={() => {
                  setIsOpen(false);
                  onChange(choice.value);
                }}
              />
            </Column>
          ))}
        </BottomSheet>
      )}
    </>
  );
}
