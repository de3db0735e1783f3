import type {ReactNode} from 'react';
import {Badge, type BadgeProps} from '@components/Badge';
import {Banner} from '@components/Banner';
import {Button} from '@components/Button';
import {TextField} from '@components/fields/TextField';
import {Row} from '@components/Row';
import {commonStrings} from '@locales/common';
import type {GeneratedDocument} from './useGeneratedDocument';

interface DocumentEditorProps {
  document: GeneratedDocument;
  label: string;
  storageBadge: BadgeProps;
  editFormLabel: string;
}

export function DocumentEditor({
  document,
  label,
  storageBadge,
  editFormLabel,
}: DocumentEditorProps): ReactNode {
  const text = document.text ?? '';
  return (
    <>
      {document.hasSaveFailed && (
        <Banner
          tone="error"
          message={commonStrings.saveFailed}
          action={{
            label: commonStrings.tryAgain,
            onPress: () => document.changeText(text),
          }}
        />
      )}
      <Row isSpaceBetween isWrapping>
        <Row>{!document.hasSaveFailed && <Badge {...storageBadge} />}</Row>
        <Button
          label={editFormLabel}
          icon="tune-variant"
          variant="surface"
          isCompact
          onPress={() => document.setIsShown(false)}
        />
      </Row>
      <TextField
        label={label}
        isLabelHidden
        multiline
        scrollEnabled={false}
        value={text}
        onChangeText={document.changeText}
      />
    </>
  );
}
