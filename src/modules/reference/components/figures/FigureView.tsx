import type {ReactNode} from 'react';
import type {TopicFigure} from '../../types';
import {AcquisitionChart} from './AcquisitionChart';
import {Checklist} from './Checklist';
import {IddsiLevels} from './IddsiLevels';
import {IpaGrid} from './IpaGrid';
import {WordList} from './WordList';

export function FigureView({figure}: {figure: TopicFigure}): ReactNode {
  switch (figure.type) {
    case 'acquisition':
      return <AcquisitionChart figure={figure} />;
    case 'ipaGrid':
      return <IpaGrid figure={figure} />;
    case 'iddsi':
      return <IddsiLevels figure={figure} />;
    case 'checklist':
      return <Checklist figure={figure} />;
    case 'wordList':
      return <WordList figure={figure} />;
  }
}
