const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case and diacritics. The dotless ı has no decomposition, so it is mapped explicitly. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase().replace(/ı/g, 'i').trim();
}

/** True when every word of `query` occurs in `text`. An empty query matches everything. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
