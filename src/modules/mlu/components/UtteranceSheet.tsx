import type {ReactNode} from 'react';
import {Button} from '@components/Button';
import {BottomSheet} from '@components/overlays/BottomSheet';
import {Row} from '@components/Row';
import {commonStrings} from '@locales/common';
import {mluStrings} from '@locales/mlu';
import {layoutStyles} from '@styles/layoutStyles';
import {UtteranceFields, type UtteranceFieldsProps} from './UtteranceFields';

interface UtteranceSheetProps extends UtteranceFieldsProps {
  index: number;
  onDelete: () => void;
  onDismiss: () => void;
}

/** Every change applies at once. */
export function UtteranceSheet({
  index,
  onDelete,
  onDismiss,
  ...fieldProps
}: UtteranceSheetProps): ReactNode {
  return (
    <BottomSheet
      title={mluStrings.editor.title(index + 1)}
      onDismiss={onDismiss}
      footer={
        <Row>
          <Button
            label={commonStrings.delete}
            variant="destructiveTonal"
            onPress={onDelete}
            style={layoutStyles.fill}
          />
          <Button
            label={commonStrings.done}
            onPress={onDismiss}
            style={layoutStyles.fill}
          />
        </Row>
      }>
      <UtteranceFields {...fieldProps} />
    </BottomSheet>
  );
}
