/** Returns `text` in lower case and without accents, for searching and sorting. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** True when `text` contains every word of `query`, ignoring case and accents. */
export function matchesSearch(text: string, query: string): boolean {
  if (query === '') return true;
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
