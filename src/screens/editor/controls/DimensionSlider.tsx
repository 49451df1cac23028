import type { ReactElement } from 'react';

import { STYLE_RANGES } from '@/domain/style';

import { useStyleField } from '../../draft/useDraft';
import { LabeledSlider } from './LabeledSlider';

interface DimensionSliderProps {
  label: string;
  field: 'iconSizeDp' | 'spacingDp' | 'paddingDp' | 'cornerDp';
}

export function DimensionSlider({ label, field }: DimensionSliderProps): ReactElement {
  const [value, setValue] = useStyleField(field);
  return (
    <LabeledSlider
      label={label}
      value={value}
      range={STYLE_RANGES[field]}
      unit=" dp"
      onChange={setValue}
    />
  );
}
