import type {ReactNode} from 'react';
import {useTextExport} from '@hooks/useTextExport';
import {commonStrings} from '@locales/common';
import {layoutStyles} from '@styles/layoutStyles';
import {Button} from './Button';
import {Row} from './Row';

interface CopyShareButtonsProps {
  text: string;
  /** The title of the share sheet. */
  title: string;
  /** Drawn filled and last. Omit it when the screen has another main action. */
  mainAction?: 'copy' | 'share';
  shareLabel?: string;
  onExport?: () => void;
}

export function CopyShareButtons({
  text,
  title,
  mainAction,
  shareLabel = commonStrings.share,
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
      label: shareLabel,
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
