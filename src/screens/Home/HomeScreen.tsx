import type {ReactNode} from 'react';
import {Screen} from '@components/screen/Screen';
import {commonStrings} from '@locales/common';

export function HomeScreen(): ReactNode {
  return <Screen isRoot title={commonStrings.tabs.Home} />;
}
