import { direction as getTextDirection } from 'direction';

const LEFT_TO_RIGHT_MARK = '\u200E';

/** Keeps a right-to-left `name` from reordering the English text and numbers around it. */
export function isolateName(name: string): string {
  return getTextDirection(name) === 'rtl' ? LEFT_TO_RIGHT_MARK + name + LEFT_TO_RIGHT_MARK : name;
}

/** "1 store" or "4 stores". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Measures text as the server's limits do, so an emoji counts once. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Separates the non-blank texts with an empty line. */
export function joinTexts(...texts: string[]): string {
  return texts.filter((text) => text.trim() !== '').join('\n\n');
}

export function getInitials(name: string): string {
  // Array.from splits by code point, so a surrogate pair stays whole.
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  return (
    initials.length > 1 ? `${initials[0]}${initials.at(-1)}` : initials.join('')
  ).toUpperCase();
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** A substring match that ignores case and accents. */
export function matchesSearch(text: string, searchText: string): boolean {
  return foldText(text).includes(foldText(searchText.trim()));
}
