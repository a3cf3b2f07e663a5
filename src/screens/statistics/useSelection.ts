import {useState} from 'react';

/** A selection within `data`. It is null at first, and again when `data` changes. */
export function useSelection<Value>(
  data: unknown,
): [value: Value | null, select: (value: Value) => void] {
  const [selection, setSelection] = useState<{data: unknown; value: Value}>();
  return [
    selection && selection.data === data ? selection.value : null,
    value => setSelection({data, value}),
  ];
}
