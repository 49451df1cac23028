// The glyphs are Material Design Icons by Pictogrammers (Apache-2.0).
import * as mdi from '@mdi/js';

import type { AppCategory, AppEntry } from '@/domain/apps';

import { createSampleApp } from './createSampleApp';

type SampleRow = [label: string, glyphPath: string, color: string, category: AppCategory | null];

const SAMPLE_ROWS: SampleRow[] = [
  ['Mail', mdi.mdiEmail, '#D93025', 'productivity'],
  ['Calendar', mdi.mdiCalendarMonth, '#1A73E8', 'productivity'],
  ['Docs', mdi.mdiFileDocument, '#4285F4', 'productivity'],
  ['Sheets', mdi.mdiTable, '#0F9D58', 'productivity'],
  ['Tasks', mdi.mdiCheckBold, '#3949AB', 'productivity'],
  ['Drive', mdi.mdiCloud, '#039BE5', 'productivity'],
  ['Notes', mdi.mdiNoteText, '#F9AB00', 'productivity'],
  ['Scanner', mdi.mdiLineScan, '#6D4C41', 'productivity'],
  ['Slides', mdi.mdiPresentation, '#EF6C00', 'productivity'],
  ['Passwords', mdi.mdiKey, '#00897B', 'productivity'],
  ['Chat', mdi.mdiChat, '#25A55F', 'social'],
  ['Meet', mdi.mdiVideo, '#00796B', 'social'],
  ['Forum', mdi.mdiForum, '#5C6BC0', 'social'],
  ['Friends', mdi.mdiAccountGroup, '#D81B60', 'social'],
  ['Messages', mdi.mdiMessageText, '#1E88E5', 'social'],
  ['Music', mdi.mdiMusicNote, '#E91E63', 'audio'],
  ['Podcasts', mdi.mdiPodcast, '#8E24AA', 'audio'],
  ['Radio', mdi.mdiRadio, '#F4511E', 'audio'],
  ['Audiobooks', mdi.mdiHeadphones, '#00838F', 'audio'],
  ['Videos', mdi.mdiPlay, '#E53935', 'video'],
  ['Movies', mdi.mdiMovieOpen, '#37474F', 'video'],
  ['TV', mdi.mdiTelevision, '#512DA8', 'video'],
  ['Camera', mdi.mdiCamera, '#455A64', 'image'],
  ['Gallery', mdi.mdiImageMultiple, '#00ACC1', 'image'],
  ['Sketch', mdi.mdiBrush, '#EC407A', 'image'],
  ['Chess', mdi.mdiChessKnight, '#5D4037', 'game'],
  ['Puzzle', mdi.mdiPuzzle, '#43A047', 'game'],
  ['Solitaire', mdi.mdiCardsSpade, '#1B5E20', 'game'],
  ['Racing', mdi.mdiFlagCheckered, '#C62828', 'game'],
  ['Arcade', mdi.mdiSpaceInvaders, '#7B1FA2', 'game'],
  ['Sudoku', mdi.mdiGrid, '#0277BD', 'game'],
  ['News', mdi.mdiNewspaper, '#1565C0', 'news'],
  ['Reader', mdi.mdiRss, '#FB8C00', 'news'],
  ['Scores', mdi.mdiTrophy, '#2E7D32', 'news'],
  ['Maps', mdi.mdiMapMarker, '#1E8E3E', 'maps'],
  ['Flights', mdi.mdiAirplane, '#0288D1', 'maps'],
  ['Trains', mdi.mdiTrain, '#C62828', 'maps'],
  ['Hotels', mdi.mdiBed, '#5E35B1', 'maps'],
  ['Taxi', mdi.mdiTaxi, '#F9A825', 'maps'],
  ['Bikes', mdi.mdiBike, '#00897B', 'maps'],
  ['Bank', mdi.mdiBank, '#283593', null],
  ['Wallet', mdi.mdiWallet, '#00897B', null],
  ['Budget', mdi.mdiChartDonut, '#7CB342', null],
  ['Stocks', mdi.mdiChartLine, '#212121', null],
  ['Books', mdi.mdiBookOpenPageVariant, '#EF6C00', null],
  ['Browser', mdi.mdiEarth, '#1E88E5', null],
  ['Calculator', mdi.mdiCalculator, '#546E7A', null],
  ['Clock', mdi.mdiClockOutline, '#5C6BC0', null],
  ['Contacts', mdi.mdiAccount, '#1976D2', null],
  ['Phone', mdi.mdiPhone, '#2E7D32', null],
  ['Weather', mdi.mdiWeatherPartlyCloudy, '#29B6F6', null],
  ['Translate', mdi.mdiTranslate, '#1565C0', null],
  ['Café Finder', mdi.mdiCoffee, '#795548', null],
  ['Fitness', mdi.mdiRun, '#FF5722', null],
  ['Health', mdi.mdiHeartPulse, '#E53935', null],
  ['Recipes', mdi.mdiChefHat, '#FFA000', null],
  ['Shopping', mdi.mdiCart, '#8E24AA', null],
  ['Smart Home', mdi.mdiHomeAutomation, '#0097A7', null],
  ['Files', mdi.mdiFolder, '#FBC02D', null],
  ['Settings', mdi.mdiCog, '#607D8B', null],
];

export const SAMPLE_APPS: AppEntry[] = SAMPLE_ROWS.map(([label, glyphPath, color, category]) =>
  createSampleApp(label, { glyphPath, color, category }),
);

/** Creates an app for each `key<TAB>label` line after the header, with the sample icons in turn. */
export function parseAppTable(text: string): AppEntry[] {
  const lines = text.trim().split(/\r?\n/).slice(1);
  return lines.map((line, index) => {
    const [key = '', label = ''] = line.split('\t');
    const [, glyphPath, color, category] = SAMPLE_ROWS[index % SAMPLE_ROWS.length] ?? [];
    return createSampleApp(label, { key, glyphPath, color, category });
  });
}
