import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { STYLE_RANGES } from '@/domain/style';

import { useStyleField } from '../../draft/useDraft';
import { DimensionSlider } from '../controls/DimensionSlider';
import { LabeledField } from '../controls/LabeledField';
import { LabeledSlider } from '../controls/LabeledSlider';
import { SectionScrollView } from '../controls/SectionScrollView';
import { StyleSwitch } from '../controls/StyleSwitch';
import { ColorSliders } from './ColorSliders';
import { ColorSwatches } from './ColorSwatches';
import { HexColorField } from './HexColorField';

const OPEN_MODE_OPTIONS = [
  { value: 'windowed', label: 'Windowed' },
  { value: 'fullscreen', label: 'Full screen' },
] as const;

function TransparencySlider(): ReactElement {
  const [bgAlpha, setBgAlpha] = useStyleField('bgAlpha');
  return (
    <LabeledSlider
      label="Transparency"
      value={100 - bgAlpha}
      range={STYLE_RANGES.bgAlpha}
      unit="%"
      onChange={(transparency) => setBgAlpha(100 - transparency)}
    />
  );
}

function OpenModeField(): ReactElement {
  const [openMode, setOpenMode] = useStyleField('openMode');
  return (
    <LabeledField label="Opens">
      <SegmentedControl
        label="Opens"
        role="radio"
        options={OPEN_MODE_OPTIONS}
        value={openMode}
        onChange={setOpenMode}
      />
    </LabeledField>
  );
}

export function AppearanceSection(): ReactElement {
  return (
    <SectionScrollView>
      <LabeledField label="Background">
        <ColorSwatches />
        <HexColorField />
      </LabeledField>
      <ColorSliders />
      <TransparencySlider />
      <DimensionSlider label="Corner radius" field="cornerDp" />
      <OpenModeField />
      <StyleSwitch label="Search" field="searchEnabled" />
    </SectionScrollView>
  );
}
