/** Rounds `numerator / denominator` half up. Scaling first keeps 201 / 200 at 1.01. */
export function roundQuotient(
  numerator: number,
  denominator: number,
  decimalCount = 0,
): number {
  const scale = 10 ** decimalCount;
  return Math.round((numerator * scale) / denominator) / scale;
}

export function clampNumber(
  value: number,
  minimum: number,
  maximum: number,
): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Accepts a decimal point or a decimal comma. Returns null for any other text. */
export function parseTypedNumber(text: string): number | null {
  const trimmedText = text.trim();
  return /^(\d+([.,]\d{0,2})?|\d*\.\d+)$/.test(trimmedText)
    ? Number(trimmedText.replace(',', '.'))
    : null;
}
