import {commonStrings} from '@locales/common';

/** Folds case, accents, apostrophes and spacing, so `o'hara` matches `O’Hara`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’ʼ`´]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(
  parts: (string | null | undefined | false)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatPct(pct: number | null): string {
  return pct === null ? commonStrings.noValue : `${pct}%`;
}
