import * as v from 'valibot';

export const MAX_NAME_LENGTH = 40;

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Yields one line of text. Accepts the empty name, which `fillEmptyNames` replaces. */
export const nameSchema = v.pipe(
  v.string(),
  v.transform((name) => name.replace(/\p{Control}+/gu, ' ')),
  v.trim(),
  v.check((name) => countCodePoints(name) <= MAX_NAME_LENGTH),
);

export type NamePrefix = 'Folder' | 'Template';

function findUnusedNumber(prefix: string, usedNames: Set<string>, firstNumber: number): number {
  let number = firstNumber;
  while (usedNames.has(`${prefix} ${number}`)) number += 1;
  return number;
}

/** Returns "`prefix` N" with the smallest N, from `firstNumber` on, that `usedNames` lacks. */
export function createNumberedName(
  prefix: string,
  usedNames: Set<string>,
  firstNumber: number,
): string {
  return `${prefix} ${findUnusedNumber(prefix, usedNames, firstNumber)}`;
}

export function createDefaultName(prefix: NamePrefix, items: { name: string }[]): string {
  return createNumberedName(prefix, new Set(items.map((item) => item.name)), 1);
}

/** Gives each unnamed item of `items` its own default name. */
export function fillEmptyNames<Item extends { name: string }>(
  prefix: NamePrefix,
  items: Item[],
): Item[] {
  const usedNames = new Set(items.map((item) => item.name));
  let number = 0;
  return items.map((item) => {
    if (item.name !== '') return item;
    number = findUnusedNumber(prefix, usedNames, number + 1);
    return { ...item, name: `${prefix} ${number}` };
  });
}

export function createDuplicateName(name: string): string {
  const suffix = ' copy';
  const shortenedName = [...name].slice(0, MAX_NAME_LENGTH - suffix.length).join('');
  return shortenedName.trimEnd() + suffix;
}
