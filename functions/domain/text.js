import removeAccents from 'remove-accents';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case and diacritics. NFD handles combining marks; the library handles letters such as đ and ø. */
export function normalizeSearchText(text) {
  return removeAccents(text.normalize('NFD').replace(COMBINING_MARKS, '')).toLowerCase().trim();
}

export function splitSearchTerms(searchText) {
  return normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
}

/** Keeps the items whose text contains every term of `searchText`. */
export function filterBySearchText(items, searchText, getText) {
  const terms = splitSearchTerms(searchText);
  if (terms.length === 0) return items;
  return items.filter((item) => {
    const text = normalizeSearchText(getText(item));
    return terms.every((term) => text.includes(term));
  });
}

/** "1 visit", "3 visits". Hermes lacks Intl.PluralRules. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts of a caption with middle dots. */
export function joinCaption(...parts) {
  return parts.filter(Boolean).join(' · ');
}
