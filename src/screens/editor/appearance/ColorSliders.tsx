import { useState, type ReactElement } from 'react';

import { applyHue, convertHexToHsl, convertHslToHex, type HslColor } from '@/domain/colors';

import { useDraft, useDraftActions } from '../../draft/useDraft';
import { LabeledSlider } from '../controls/LabeledSlider';

const HUE_RANGE = { min: 0, max: 360 };
const PERCENT_RANGE = { min: 0, max: 100 };
const HUE_TRACK_COLORS = [0, 60, 120, 180, 240, 300, 360].map((h) =>
  convertHslToHex({ h, s: 70, l: 55 }),
);

export function ColorSliders(): ReactElement {
  const bgColor = useDraft((draft) => draft.content.styleJson.bgColor);
  const { setColorText } = useDraftActions();

  // Hex cannot hold the hue of black, white or grey, so the sliders keep their own values for as
  // long as those still produce bgColor.
  const [sliderColor, setSliderColor] = useState<HslColor | null>(null);
  const color =
    sliderColor && convertHslToHex(sliderColor) === bgColor
      ? sliderColor
      : convertHexToHsl(bgColor);

  const changeColor = (nextColor: HslColor): void => {
    setSliderColor(nextColor);
    setColorText(convertHslToHex(nextColor));
  };

  return (
    <>
      <LabeledSlider
        label="Hue"
        value={color.h}
        range={HUE_RANGE}
        unit="°"
        trackColors={HUE_TRACK_COLORS}
        onChange={(hue) => changeColor(applyHue(color, hue))}
      />
      <LabeledSlider
        label="Saturation"
        value={color.s}
        range={PERCENT_RANGE}
        unit="%"
        trackColors={[0, 100].map((s) => convertHslToHex({ h: color.h, s, l: 50 }))}
        onChange={(s) => changeColor({ ...color, s })}
      />
      <LabeledSlider
        label="Lightness"
        value={color.l}
        range={PERCENT_RANGE}
        unit="%"
        trackColors={[10, 50, 90].map((l) => convertHslToHex({ ...color, l }))}
        onChange={(l) => changeColor({ ...color, l })}
      />
    </>
  );
}
