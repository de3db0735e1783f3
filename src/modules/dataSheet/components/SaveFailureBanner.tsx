import type {ReactNode} from 'react';
import {Banner} from '@components/Banner';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {commonStrings} from '@locales/common';
import {dataSheetStrings as strings} from '@locales/dataSheet';
import {selectHasSaveFailed} from '../selectors';
import {saveDraft} from '../thunks/persistence';

export function SaveFailureBanner(): ReactNode {
  const dispatch = useAppDispatch();
  return useAppSelector(selectHasSaveFailed) ? (
    <Banner
      tone="error"
      title={strings.saveFailedTitle}
      message={strings.saveFailedMessage}
      action={{
        label: commonStrings.tryAgain,
        onPress: () => dispatch(saveDraft()),
      }}
    />
  ) : null;
}
