import type {ReactNode} from 'react';
import Markdown, {MarkdownIt} from 'react-native-markdown-display';
import {Panel} from '@components/Panel';
import {splitSections} from '../helpers/splitSections';
import type {ReferenceTopic} from '../types';
import {FigureView} from './figures/FigureView';
import {MARKDOWN_RULES} from './markdownRules';

// The parser has no link, image or HTML rule, so a body cannot reach the network.
const PARSER = MarkdownIt('zero').enable([
  'blockquote',
  'emphasis',
  'list',
  'table',
]);

/** One panel per section of the body. */
export function TopicSections({topic}: {topic: ReferenceTopic}): ReactNode {
  return splitSections(topic).map(({heading, markdown, figure}) => (
    <Panel key={heading} title={heading}>
      <Markdown markdownit={PARSER} rules={MARKDOWN_RULES}>
        {markdown}
      </Markdown>
      {figure && <FigureView figure={figure} />}
    </Panel>
  ));
}
