import type {ReactNode} from 'react';
import {Button} from '@components/Button';
import {Row} from '@components/Row';
import {layoutStyles} from '@styles/layoutStyles';
import type {GeneratedDocument} from './useGeneratedDocument';

interface GenerateButtonsProps {
  document: GeneratedDocument;
  generateLabel: string;
  returnLabel: string;
  onGenerate: () => void;
}

/** Generates the text, or returns to the text that exists. */
export function GenerateButtons({
  document,
  generateLabel,
  returnLabel,
  onGenerate,
}: GenerateButtonsProps): ReactNode {
  return (
    <Row>
      {document.text !== null && (
        <Button
          label={returnLabel}
          variant="tonal"
          onPress={() => document.setIsShown(true)}
          style={layoutStyles.fill}
        />
      )}
      <Button
        label={generateLabel}
        onPress={onGenerate}
        style={layoutStyles.fill}
      />
    </Row>
  );
}
