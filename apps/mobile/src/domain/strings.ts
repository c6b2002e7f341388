/** Counts as the server does. `text.length` counts most emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
