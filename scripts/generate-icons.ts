/** Draws the launcher icon, splash image and widget preview: npx tsx scripts/generate-icons.ts */
import {
  mdiArrowExpand,
  mdiCalendar,
  mdiCamera,
  mdiChat,
  mdiEmail,
  mdiMapMarker,
  mdiMusic,
  mdiPlay,
  mdiWeatherPartlyCloudy,
} from '@mdi/js';
import { chromium } from '@playwright/test';

import { ICON_SHAPE_PATHS, SHAPE_VIEW_BOX_SIZE } from '../src/domain/iconShapes';
import { DEFAULT_STYLE } from '../src/domain/style';

const VIOLET = '#6200EE';
const TEAL = '#03DAC5';
const PINK = '#F48FB1';
const LAVENDER = '#F3EDFF';
const DRAWABLE_DIRECTORY = 'modules/home-folders/android/src/main/res/drawable-nodpi';

function drawShape(pathData: string, x: number, y: number, size: number, fill: string): string {
  const transform = `translate(${x} ${y}) scale(${size / SHAPE_VIEW_BOX_SIZE})`;
  return `<path d="${pathData}" transform="${transform}" fill="${fill}"/>`;
}

function drawGlyph(pathData: string, x: number, y: number, size: number): string {
  return `<path d="${pathData}" transform="translate(${x} ${y}) scale(${size / 24})" fill="#FFF"/>`;
}

// The launcher images use the adaptive icon's 108-unit canvas, whose safe circle is 66 across.

const DIAMOND_PATH =
  'M38,3 Q50,-9 62,3 L97,38 Q109,50 97,62 L62,97 Q50,109 38,97 L3,62 Q-9,50 3,38 Z';

function drawTile(tileFill: string, appFills: [string, string, string, string]): string {
  return `<g transform="rotate(-6 54 54)">
    <rect x="30" y="30" width="48" height="48" rx="13.5" fill="${tileFill}"/>
    ${drawShape(ICON_SHAPE_PATHS.squircle, 36.5, 36.5, 15.5, appFills[0])}
    ${drawShape(ICON_SHAPE_PATHS.circle, 56, 36.5, 15.5, appFills[1])}
    ${drawShape(ICON_SHAPE_PATHS.circle, 36.5, 56, 15.5, appFills[2])}
    ${drawShape(DIAMOND_PATH, 56, 56, 15.5, appFills[3])}
  </g>`;
}

const BACKGROUND = `<linearGradient id="violet" x2="1" y2="1">
    <stop offset="0.15" stop-color="#8133FF"/><stop offset="0.85" stop-color="#4A00C2"/>
  </linearGradient>
  <rect width="108" height="108" fill="url(#violet)"/>`;

const FOREGROUND = drawTile(LAVENDER, [VIOLET, TEAL, PINK, '#312A5C']);

const MONOCHROME = `<mask id="tile">${drawTile('#FFF', ['#000', '#000', '#000', '#000'])}</mask>
  <rect width="108" height="108" mask="url(#tile)"/>`;

const LEGACY_ICON = `<clipPath id="corners"><rect x="20" y="20" width="68" height="68" rx="17"/></clipPath>
  <g clip-path="url(#corners)">${BACKGROUND}${FOREGROUND}</g>`;

const SPLASH = drawTile(VIOLET, [LAVENDER, TEAL, PINK, '#C9B0FF']);

// The widget preview is in dp: a 3 × 3 grid of 48 dp icons, 8 dp apart.

const PREVIEW_APPS = [
  { glyph: mdiEmail, color: '#E5484D' },
  { glyph: mdiCalendar, color: '#1A73E8' },
  { glyph: mdiChat, color: '#1FA463' },
  { glyph: mdiMusic, color: '#E91E63' },
  { glyph: mdiCamera, color: '#7C4DFF' },
  { glyph: mdiMapMarker, color: '#00A896' },
  { glyph: mdiPlay, color: '#F57C00' },
  { glyph: mdiWeatherPartlyCloudy, color: '#039BE5' },
];

function drawCell(index: number, fill: string, content: string): string {
  const transform = `translate(${(index % 3) * 56} ${Math.floor(index / 3) * 56})`;
  const shape = drawShape(ICON_SHAPE_PATHS.squircle, 0, 0, 48, fill);
  return `<g transform="${transform}">${shape}${content}</g>`;
}

const OVERFLOW_TEXT = `<text x="24" y="30.5" font-size="19" font-weight="700" text-anchor="middle"
  fill="#FFF">+5</text>`;

const PREVIEW_ICONS = [
  ...PREVIEW_APPS.map((app, index) => drawCell(index, app.color, drawGlyph(app.glyph, 10, 10, 28))),
  drawCell(PREVIEW_APPS.length, '#FFFFFF2E', OVERFLOW_TEXT),
].join('');

const PREVIEW = `<rect width="184" height="212" rx="24" fill="${DEFAULT_STYLE.bgColor}"/>
  <text x="16" y="30" font-size="13" font-weight="500" fill="#FFF">Favorites</text>
  <g opacity="0.8">${drawGlyph(mdiArrowExpand, 154, 19, 14)}</g>
  <g transform="translate(12 40)">${PREVIEW_ICONS}</g>`;

const IMAGES: [filePath: string, widthPx: number, viewBox: string, content: string][] = [
  ['assets/icon.png', 1024, '18 18 72 72', LEGACY_ICON],
  ['assets/icon-background.png', 432, '0 0 108 108', BACKGROUND],
  ['assets/icon-foreground.png', 1024, '0 0 108 108', FOREGROUND],
  ['assets/icon-monochrome.png', 1024, '0 0 108 108', MONOCHROME],
  ['assets/splash.png', 1024, '22 22 64 64', SPLASH],
  [`${DRAWABLE_DIRECTORY}/widget_preview.png`, 552, '0 0 184 212', PREVIEW],
  [`${DRAWABLE_DIRECTORY}/widget_preview_icons.png`, 480, '0 0 160 160', PREVIEW_ICONS],
];

async function generateImages(): Promise<void> {
  const executablePath = process.env.CHROMIUM_PATH ?? '/usr/bin/chromium';
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();
  for (const [filePath, widthPx, viewBox, content] of IMAGES) {
    await page.setContent(
      `<svg width="${widthPx}" viewBox="${viewBox}" font-family="Roboto, sans-serif">${content}</svg>`,
    );
    await page.locator('svg').screenshot({ path: filePath, omitBackground: true });
  }
  await browser.close();
}

void generateImages();
