import type {ReactNode} from 'react';
import {Screen} from '@components/screen/Screen';
import {commonStrings} from '@locales/common';

export function CaseloadScreen(): ReactNode {
  return <Screen isRoot title={commonStrings.tabs.Caseload} />;
}
