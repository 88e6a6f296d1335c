import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

const DEBOUNCE_DELAY_MS = 300;

/** Follows `value` once it has stopped changing. For search text. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [settledValue, setSettledValue] = useState(value);
  const settleValue = useMemo(() => debounce(setSettledValue, DEBOUNCE_DELAY_MS), []);
  useEffect(() => {
    settleValue(value);
    return settleValue.cancel;
  }, [settleValue, value]);
  return settledValue;
}
