import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/controls/SwitchRow';

import { useStyleField } from '../../draft/useDraft';

interface StyleSwitchProps {
  label: string;
  field: 'showLabels' | 'showHeader' | 'searchEnabled';
}

export function StyleSwitch({ label, field }: StyleSwitchProps): ReactElement {
  const [value, setValue] = useStyleField(field);
  return <SwitchRow label={label} value={value} onChange={setValue} />;
}
