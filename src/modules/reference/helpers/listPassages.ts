import {joinDetails} from '@helpers/text';
import {libraryStrings} from '@locales/library';
import type {TopicFigure, ReferenceTopic} from '../types';
import {splitSections} from './splitSections';

const TABLE_DIVIDER = /^[-|]+$/;
const BLOCK_MARKER = /^(-|>|\d+\.) /;

function toPlainText(markdownLine: string): string {
  const text = markdownLine.replace(BLOCK_MARKER, '').replace(/\*\*/g, '');
  return joinDetails(text.split('|').map(cell => cell.trim()));
}

function listFigurePassages(figure: TopicFigure): string[] {
  switch (figure.type) {
    case 'acquisition':
      // The topic's table lists the same consonants.
      return [];
    case 'ipaGrid':
      return figure.rows.map(({name, cells}) =>
        joinDetails([
          name,
          ...cells.flat().map(({symbol, word}) => `${symbol} ${word}`),
        ]),
      );
    case 'iddsi':
      return figure.levels.map(({level, colorName, name, description}) =>
        joinDetails([
          libraryStrings.iddsiLevel(level, colorName),
          name,
          description,
        ]),
      );
    case 'checklist':
      return figure.groups
        .flatMap(group => group.items)
        .map(({label, detail}) => joinDetails([label, detail]));
    case 'wordList':
      return [figure.words.join(', ')];
  }
}

/** The topic as plain text: one passage per paragraph, list item or row. */
export function listPassages(topic: ReferenceTopic): string[] {
  return splitSections(topic).flatMap(({heading, markdown, figure}) => {
    const [firstLine = '', ...otherLines] = markdown
      .split('\n')
      .filter(line => line !== '' && !TABLE_DIVIDER.test(line))
      .map(toPlainText);
    return [
      `${heading}: ${firstLine}`,
      ...otherLines,
      ...(figure ? listFigurePassages(figure) : []),
    ];
  });
}
