import { useState } from 'react';

import { playSelectionHaptic } from '@/components/haptics';

interface ToggleSet {
  values: ReadonlySet<string>;
  toggleValue: (value: string) => void;
  replaceValues: (values: string[]) => void;
}

/** A set of strings, initially empty, for a list of checkboxes. */
export function useToggleSet(): ToggleSet {
  const [values, setValues] = useState<ReadonlySet<string>>(new Set());

  const toggleValue = (value: string): void => {
    playSelectionHaptic();
    setValues((currentValues) => {
      const nextValues = new Set(currentValues);
      if (!nextValues.delete(value)) nextValues.add(value);
      return nextValues;
    });
  };

  return { values, toggleValue, replaceValues: (nextValues) => setValues(new Set(nextValues)) };
}
