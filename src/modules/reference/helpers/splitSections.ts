import type {ReferenceTopic, TopicSection} from '../types';

export function splitSections({
  bodyMarkdown,
  figures,
}: ReferenceTopic): TopicSection[] {
  return bodyMarkdown
    .split(/^## /m)
    .slice(1)
    .map(section => {
      const [heading = '', ...lines] = section.split('\n');
      return {
        heading,
        markdown: lines.join('\n').trim(),
        figure: figures?.[heading],
      };
    });
}
