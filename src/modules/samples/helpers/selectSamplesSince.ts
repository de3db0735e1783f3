/** A null `sinceDate` keeps every sample. */
export function selectSamplesSince<Sample extends {date: number}>(
  samples: readonly Sample[],
  sinceDate: number | null,
): Sample[] {
  return samples.filter(({date}) => sinceDate === null || date >= sinceDate);
}
