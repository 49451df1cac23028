import { createSearchIndex, searchApps } from '../search';
import { createApps } from './builders';

const searchLabels = (labels, query) =>
  searchApps(createSearchIndex(createApps(...labels)), query).map((app) => app.label);

test.each([
  ['the middle of a label', 'lend', 'Calendar'],
  ['case', 'MAIL', 'Gmail'],
  ['an accent in the label', 'meteo', 'Météo'],
  ['an accent in the query', 'MÉTÉO', 'meteo'],
  ['a decomposed accent', 'météo', 'Me\u0301te\u0301o'],
  ['spaces around the query', '  notes ', 'Notes'],
  ['a no-break space', 'my bank', 'My\u00A0 Bank'],
  ['Turkish dotless i', 'alisveris', 'Alışveriş'],
  ['Turkish dotted capital I', 'izmir', 'İZMİR Ulaşım'],
  ['Turkish capital of dotless i', 'ışık', 'IŞIK'],
  ['Polish stroked l', 'zloty', 'Złoty'],
  ['German sharp s', 'fussball', 'Fußball'],
  ['German sharp s in the query', 'fuß', 'FUSSBALL'],
  ['German capital sharp s', 'gross', 'GROẞ'],
  ['German umlaut', 'bucher', 'Bücher'],
  ['Norwegian slashed o', 'tromso', 'Tromsø'],
  ['Vietnamese marks', 'dien thoai', 'Điện thoại'],
  ['Japanese hiragana for katakana', 'かめら', 'カメラ'],
  ['Japanese half-width katakana', 'ｹﾞｰﾑ', 'ゲーム'],
  ['Japanese full-width Latin', 'ｔｖ', 'TV番組'],
  ['Chinese', '天气', '每日天气'],
  ['Korean syllables', '은행', '우리은행'],
  ['Korean initial consonant', '은ㅎ', '우리은행'],
  ['Korean unfinished syllable', '은해', '우리은행'],
  ['Greek tonos', 'χαρτες', 'Χάρτες'],
  ['Greek final sigma', 'ΜΟΥΣ', 'Μουσική'],
  ['Russian yo', 'самолет', 'Самолёт'],
  ['Arabic vowel marks', 'مصحف', 'مُصْحَف'],
  ['Arabic hamza', 'اخبار', 'أخبار'],
  ['Arabic tatweel', 'بريد', 'بريـــد'],
  ['Arabic teh marbuta', 'صلاه', 'صلاة'],
  ['Farsi yeh and keheh', 'كيف', 'کیف پول'],
  ['a zero-width space', 'filebox', 'File\u200BBox'],
  ['a soft hyphen', 'kalender', 'Ka\u00ADlen\u00ADder'],
  ['a direction mark in the query', '\u200Fmail', 'Mail'],
  ['a typographic apostrophe', "ann's", 'Ann’s Diner'],
  ['regex characters in both', '(c++)', 'Learn (C++)'],
])('matches with %s', (_, query, label) => {
  expect(searchLabels([label], query)).toEqual([label]);
});

test.each([
  ['a transposition', 'mial', 'Mail'],
  ['a subsequence', 'cldr', 'Calendar'],
  ['a regex wildcard', 'm.il', 'Mail'],
  ['an unbalanced bracket', '[', 'Mail'],
  ['a backslash', '\\w', 'Mail'],
  ['another Korean vowel', '은호', '우리은행'],
  ['another Hindi vowel sign', 'कु', 'किताब'],
])('does not match with %s', (_, query, label) => {
  expect(searchLabels([label], query)).toEqual([]);
});

test.each(['', '  ', '\u200B'])('the blank query %j returns every app in order', (query) => {
  expect(searchLabels(['Notes', 'Mail'], query)).toEqual(['Notes', 'Mail']);
});

test('label prefixes rank before word prefixes, and those before other matches', () => {
  expect(searchLabels(['Gmail', 'Air Mail', 'Mailbox'], 'mail')).toEqual([
    'Mailbox',
    'Air Mail',
    'Gmail',
  ]);
});

test('matches of one rank keep their order', () => {
  const labels = ['Maps', 'Mail', 'Market'];
  expect(searchLabels(labels, 'ma')).toEqual(labels);
});

test.each(['E-Mail', 'Web.Mail', 'Post (Mail)', 'Post «Mail»', 'Gmail Mail'])(
  '%p ranks as a word prefix',
  (label) => {
    expect(searchLabels(['Hotmail', label], 'mail')).toEqual([label, 'Hotmail']);
  },
);
