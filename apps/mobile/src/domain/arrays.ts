/** Reads an index that the caller's logic guarantees to exist. */
export function getElement<Element>(
  elements: readonly Element[],
  index: number,
): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(
      `index must be between 0 and ${elements.length - 1}, got ${index}`,
    );
  }
  return element;
}
