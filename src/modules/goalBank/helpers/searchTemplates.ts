import {weakMapMemoize} from '@reduxjs/toolkit';
import {normalizeSearchText} from '@helpers/text';
import {clinicalTerms} from '@locales/clinicalTerms';
import type {AgeGroup, GoalTemplate} from '../types';

const getSearchText = weakMapMemoize((template: GoalTemplate): string =>
  normalizeSearchText(
    [
      template.title,
      clinicalTerms.domains[template.domain],
      `${template.shortLabel} ${template.text}`.replace(/\{\w+\}/g, ''),
      ...template.placeholders.flatMap(({suggestions}) => suggestions),
    ].join(' '),
  ),
);

/** Keeps the templates that contain every word of `query`; title matches come first. */
export function searchTemplates(
  templates: GoalTemplate[],
  query: string,
): GoalTemplate[] {
  const words = normalizeSearchText(query).split(' ');
  const containsWords = (text: string): boolean =>
    words.every(word => text.includes(word));
  const rankTitle = ({title}: GoalTemplate): number =>
    containsWords(normalizeSearchText(title)) ? 0 : 1;
  return templates
    .filter(template => containsWords(getSearchText(template)))
    .sort((first, second) => rankTitle(first) - rankTitle(second));
}

export function isTemplateForAgeGroup(
  template: GoalTemplate,
  ageGroup: AgeGroup,
): boolean {
  return (
    ageGroup === 'all' ||
    template.ageGroup === 'all' ||
    template.ageGroup === ageGroup
  );
}
