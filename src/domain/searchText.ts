import { deburr } from 'es-toolkit/string/deburr';

const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

/**
 * Combining accents, invisible characters, and the Arabic tatweel, madda and hamza marks. Vowel
 * signs of Indic and Thai scripts are marks but not diacritics, so they stay significant.
 */
const IGNORED_PATTERN =
  /(?=\p{Mark})\p{Diacritic}|\p{Default_Ignorable_Code_Point}|\u0640|[\u0653-\u0655\u0670]/gu;

const KATAKANA_PATTERN = /[\u30A1-\u30F6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Characters that users type for one another and that no normalization form relates. */
const EQUIVALENT_CHARACTERS: Record<string, string> = {
  '\u2018': "'",
  '\u2019': "'",
  '\u02BC': "'",
  '\u201C': '"',
  '\u201D': '"',
  '\u2010': '-',
  '\u2013': '-',
  '\u2014': '-',
  '\u03C2': '\u03C3', // Greek final sigma to sigma
  '\u0649': '\u064A', // Arabic alef maksura to yeh
  '\u06CC': '\u064A', // Farsi yeh to yeh
  '\u06A9': '\u0643', // Farsi keheh to kaf
  '\u0629': '\u0647', // Arabic teh marbuta to heh
};
const EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(EQUIVALENT_CHARACTERS).join('')}]`, 'g');

function foldUnicodeText(text: string): string {
  return deburr(text.normalize('NFKD').toLowerCase().replace(IGNORED_PATTERN, ''))
    .replace(EQUIVALENT_PATTERN, (character) => EQUIVALENT_CHARACTERS[character] ?? character)
    .replace(KATAKANA_PATTERN, (character) =>
      String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

/** Removes the differences that search ignores: case, accents, width, kana type and spacing. */
export function normalizeSearchText(text: string): string {
  const foldedText = PRINTABLE_ASCII_PATTERN.test(text)
    ? text.toLowerCase()
    : foldUnicodeText(text);
  return foldedText.replace(/\s+/g, ' ').trim();
}
