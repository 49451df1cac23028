import { useState, type ReactElement } from 'react';

export const CONTROLS_ELEMENT_ID = 'controls';

/** The last two leave the space above an open keyboard, and turn the phone. */
const FRAME_SIZES = ['412×915', '360×640', '320×568', '360×360', '800×360'] as const;

const STYLE_SHEET = `
  .host-page { display: flex; gap: 24px; padding: 16px; height: 100%; box-sizing: border-box;
    overflow: auto; background: #26242b; color: #e6e1e6; font: 14px/1.5 Roboto, sans-serif; }
  .host-page iframe { flex: none; border: 0; outline: 6px solid #000; }
  .host-page aside { width: 280px; flex: none; }
  .host-page fieldset { display: flex; flex-wrap: wrap; gap: 6px; min-width: 0; margin: 12px 0;
    border: 1px solid #49454e; border-radius: 8px; }
  .host-page label { display: block; width: 100%; }
`;

/** The outer page: the phone's frame, and a panel that the phone fills with its controls. */
export function HostPage(): ReactElement {
  const [frameSize, setFrameSize] = useState<string>(FRAME_SIZES[0]);
  const [width, height] = frameSize.split('×');
  return (
    <div className="host-page">
      <style>{STYLE_SHEET}</style>
      <iframe title="Phone" src="/" width={width} height={height} />
      <aside>
        <label>
          Screen size{' '}
          <select value={frameSize} onChange={(event) => setFrameSize(event.target.value)}>
            {FRAME_SIZES.map((size) => (
              <option key={size}>{size}</option>
            ))}
          </select>
        </label>
        <div id={CONTROLS_ELEMENT_ID} />
      </aside>
    </div>
  );
}
