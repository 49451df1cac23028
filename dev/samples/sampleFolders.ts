import type { FolderContent } from '@/domain/folder';
import { DEFAULT_STYLE, type Style } from '@/domain/style';

import { createSampleKey } from './createSampleApp';

function createSampleFolder(name: string, labels: string, style: Partial<Style>): FolderContent {
  return {
    name,
    appIds: labels.split(' ').map(createSampleKey),
    styleJson: { ...DEFAULT_STYLE, ...style },
  };
}

export const SAMPLE_FOLDERS: FolderContent[] = [
  createSampleFolder(
    'Work',
    'Mail Calendar Docs Sheets Chat Meet Tasks Drive Notes Scanner Calculator Contacts Clock',
    {},
  ),
  createSampleFolder('Media', 'Music Podcasts Videos Gallery', {
    columns: 2,
    rows: 2,
    iconSizeDp: 56,
    iconShape: 'circle',
    bgColor: '#F6E3EA',
    bgAlpha: 95,
  }),
  createSampleFolder(
    'Travel',
    'Maps Flights Trains Hotels Weather Translate Taxi Bikes Camera Wallet Books',
    { columns: 4, rows: 2, iconShape: 'circle', showLabels: true, bgColor: '#204060', bgAlpha: 75 },
  ),
  createSampleFolder('Money', 'Bank Wallet Budget Stocks', {
    columns: 2,
    rows: 2,
    iconSizeDp: 56,
    iconShape: 'rounded',
    bgColor: '#00504A',
  }),
];
