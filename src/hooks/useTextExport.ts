import {useSnackbar} from '@components/feedback/FeedbackContext';
import {commonStrings} from '@locales/common';
import {useServices} from '@services/ServicesContext';
import {useAsyncAction} from './useAsyncAction';

export interface TextExport {
  copyText(text: string): Promise<void>;
  shareText(text: string, title: string): Promise<void>;
}

/** Copy and Share, with their success and failure messages. */
export function useTextExport(): TextExport {
  const {clipboard, share} = useServices();
  const showSnackbar = useSnackbar();
  const copyAction = useAsyncAction(async (text: string) => {
    await clipboard.copyText(text);
    showSnackbar({message: commonStrings.copied});
  }, commonStrings.copyFailed);
  const shareAction = useAsyncAction(
    (text: string, title: string) => share.shareText(text, title),
    commonStrings.shareFailed,
  );
  return {copyText: copyAction.run, shareText: shareAction.run};
}
