import * as v from 'valibot';

export const MAX_NAME_LENGTH = 40;

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Accepts the empty name, which `createDefaultName` replaces before a write. */
export const nameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check((name) => countCodePoints(name) <= MAX_NAME_LENGTH),
);

export type NamePrefix = 'Folder' | 'Template';

/** Returns "`prefix` N" with the smallest N, from `firstNumber` on, that `usedNames` lacks. */
export function createNumberedName(
  prefix: string,
  usedNames: Set<string>,
  firstNumber: number,
): string {
  let number = firstNumber;
  while (usedNames.has(`${prefix} ${number}`)) number += 1;
  return `${prefix} ${number}`;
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
  return items.map((item) => {
    if (item.name !== '') return item;
    const name = createNumberedName(prefix, usedNames, 1);
    usedNames.add(name);
    return { ...item, name };
  });
}

export function createDuplicateName(name: string): string {
  const suffix = ' copy';
  const shortenedName = [...name].slice(0, MAX_NAME_LENGTH - suffix.length).join('');
  return shortenedName.trimEnd() + suffix;
}
