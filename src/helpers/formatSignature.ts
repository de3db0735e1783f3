/** "Dana Whitfield, M.S., CCC-SLP", or empty text without a name. */
export function formatSignature({
  clinicianName,
  clinicianCredentials,
}: {
  clinicianName: string;
  clinicianCredentials: string;
}): string {
  return clinicianName && clinicianCredentials
    ? `${clinicianName}, ${clinicianCredentials}`
    : clinicianName;
}
