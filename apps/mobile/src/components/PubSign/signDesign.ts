import { SIGN_COLORS } from '../../theme/colors';
import type { IconDefinition } from '../Icon';
import { GENERIC_EMBLEMS, SPECIFIC_EMBLEMS } from './emblems';

const STOP_WORDS = new Set(['the', 'ye', 'and', 'of', 'at', 'in', 'on']);

function splitIntoWords(name: string): string[] {
  const words =
    name
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.filter(word => !STOP_WORDS.has(word));
}

function findEmblem(words: string[], emblems: Map<string, IconDefinition>) {
  return words
    .map(word => emblems.get(word) ?? emblems.get(word.replace(/s$/, '')))
    .find(emblem => emblem !== undefined);
}

export function selectEmblem(name: string): IconDefinition | undefined {
  const words = splitIntoWords(name);
  return (
    findEmblem(words, SPECIFIC_EMBLEMS) ?? findEmblem(words, GENERIC_EMBLEMS)
  );
}

export function getInitials(name: string): string {
  return splitIntoWords(name)
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

export function selectSignColor(pubId: string): string {
  const checksum = [...pubId].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return SIGN_COLORS[checksum % SIGN_COLORS.length] ?? SIGN_COLORS[0];
}
