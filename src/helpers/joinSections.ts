export type TextSection = (string | null | undefined | false)[];

/** Joins lines into sections with a blank line between them. Empty ones are omitted. */
export function joinSections(sections: TextSection[]): string {
  return sections
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
