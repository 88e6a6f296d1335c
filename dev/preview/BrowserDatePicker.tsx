import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { type ReactElement, useState } from 'react';
import { Modal } from 'react-native';
import type { DatePickerProps } from '../../src/services';

export function BrowserDatePicker({ mode, minimumDate, maximumDate, ...props }: DatePickerProps): ReactElement {
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  const [text, setText] = useState(format(props.value, pattern));
  return (
    <Modal transparent onRequestClose={props.onCancel}>
      <div className="system-scrim">
        <form
          className="system-dialog"
          style={{ colorScheme: props.colorScheme }}
          onSubmit={event => {
            event.preventDefault();
            props.onConfirm(parse(text, pattern, props.value));
          }}
        >
          <input
            required
            type={mode}
            aria-label="System picker"
            value={text}
            min={minimumDate && format(minimumDate, pattern)}
            max={maximumDate && format(maximumDate, pattern)}
            onChange={event => setText(event.target.value)}
          />
          <button type="button" onClick={props.onCancel}>
            {props.cancelLabel}
          </button>
          <button type="submit">{props.confirmLabel}</button>
        </form>
      </div>
    </Modal>
  );
}
