import type {ReactNode} from 'react';
import {Screen} from '@components/screen/Screen';
import {commonStrings} from '@locales/common';
import {LibraryBrowser} from './LibraryBrowser';

export function LibraryScreen(): ReactNode {
  return (
    <Screen isRoot title={commonStrings.tabs.Library} layout="fixed">
      <LibraryBrowser />
    </Screen>
  );
}
