import type { AppCategory, AppEntry } from '@/domain/apps';

export interface SampleAppOptions {
  key?: string;
  category?: AppCategory | null;
  color?: string;
  /** SVG path data in a 24 × 24 view box. */
  glyphPath?: string;
}

function createIconUri(color: string, glyphPath: string, cornerRadius: number): string {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="192" height="192" viewBox="0 0 42 42">' +
    `<rect width="42" height="42" rx="${cornerRadius}" fill="${color}"/>` +
    `<path transform="translate(9 9)" fill="#fff" d="${glyphPath}"/></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export function createSampleKey(label: string): string {
  const packageName = `com.example.${label.toLowerCase().replace(/[\s/]/g, '')}`;
  return `${packageName}/${packageName}.MainActivity`;
}

export function createSampleApp(label: string, options: SampleAppOptions = {}): AppEntry {
  const { key = createSampleKey(label), category = null } = options;
  const { color = '#546E7A', glyphPath = '' } = options;
  return {
    key,
    label,
    iconUri: createIconUri(color, glyphPath, 0),
    systemIconUri: createIconUri(color, glyphPath, 21),
    category,
    installed: true,
  };
}
