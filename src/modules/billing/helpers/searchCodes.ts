import {normalizeSearchText} from '@helpers/text';
import {billingStrings} from '@locales/billing';
import {BILLING_CODES, getBillingCode} from '../catalog';
import type {BillingCategory, BillingCode} from '../types';

const searchTextByCode = new Map<string, string>();

/** Drops periods, so that `r1312` and `R13.12` are the same term. */
function splitTerms(text: string): string[] {
  return normalizeSearchText(text)
    .replace(/\./g, '')
    .split(/[^a-z0-9]+/)
    .filter(Boolean);
}

/** Each term has a leading space, so a substring test is a prefix test. */
function getSearchText(entry: BillingCode): string {
  const searchText =
    searchTextByCode.get(entry.code) ??
    ['']
      .concat(
        splitTerms(
          [
            entry.code,
            entry.descriptor,
            entry.keywords,
            entry.serviceType,
            billingStrings.categories[entry.category],
            billingStrings.systems[entry.system],
          ].join(' '),
        ),
      )
      .join(' ');
  searchTextByCode.set(entry.code, searchText);
  return searchText;
}

/**
 * Every term of `query` must start a word of the entry. There is no typo
 * tolerance, because a code that differs by one digit is another service. An
 * exact code comes first, followed by the codes that replace it.
 */
export function searchCodes(
  query: string,
  category: BillingCategory | null = null,
): BillingCode[] {
  const terms = splitTerms(query);
  if (terms.length === 0 && query.trim() !== '') {
    return [];
  }
  const matches = BILLING_CODES.filter(
    entry =>
      (category === null ||
        entry.category === category ||
        entry.serviceType === category) &&
      terms.every(term => getSearchText(entry).includes(` ${term}`)),
  );
  const exactMatches = matches
    .filter(entry =>
      terms.some(term => getSearchText(entry).startsWith(` ${term} `)),
    )
    .flatMap(entry => [
      entry,
      ...(entry.replacementCodes ?? []).map(getBillingCode),
    ]);
  return [...new Set([...exactMatches, ...matches])];
}
