import type {ReactNode} from 'react';
import {AppText} from '@components/AppText';
import {Button} from '@components/Button';
import {Panel} from '@components/Panel';
import {useTextExport} from '@hooks/useTextExport';
import {commonStrings} from '@locales/common';
import {sessionStrings} from '@locales/sessions';

export function SoapTextPanel({soapText}: {soapText: string}): ReactNode {
  const {copyText} = useTextExport();
  return (
    <Panel
      title={sessionStrings.summary.soapNote}
      trailing={
        <Button
          label={commonStrings.copy}
          accessibilityLabel={sessionStrings.summary.copySoapNote}
          variant="text"
          isCompact
          onPress={() => copyText(soapText)}
        />
      }>
      <AppText variant="bodySmall">{soapText}</AppText>
    </Panel>
  );
}
