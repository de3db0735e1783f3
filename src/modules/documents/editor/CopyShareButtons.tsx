import type {ReactNode} from 'react';
import {Button} from '@components/Button';
import {Row} from '@components/Row';
import {useTextExport} from '@hooks/useTextExport';
import {commonStrings} from '@locales/common';
import {layoutStyles} from '@styles/layoutStyles';

interface CopyShareButtonsProps {
  text: string;
  title: string;
  mainAction: 'copy' | 'share';
  onExport?: () => void;
}

export function CopyShareButtons({
  text,
  title,
  mainAction,
  onExport,
}: CopyShareButtonsProps): ReactNode {
  const {copyText, shareText} = useTextExport();
  const buttons = {
    copy: {
      label: commonStrings.copy,
      icon: 'content-copy',
      exportText: () => copyText(text),
    },
    share: {
      label: commonStrings.share,
      icon: 'export-variant',
      exportText: () => shareText(text, title),
    },
  } as const;
  const order =
    mainAction === 'copy'
      ? (['share', 'copy'] as const)
      : (['copy', 'share'] as const);
  return (
    <Row>
      {order.map(action => (
        <Button
          key={action}
          label={buttons[action].label}
          icon={buttons[action].icon}
          variant={action === mainAction ? 'filled' : 'tonal'}
          isDisabled={text.trim() === ''}
          onPress={() => {
            onExport?.();
            buttons[action].exportText();
          }}
          style={layoutStyles.fill}
        />
      ))}
    </Row>
  );
}
