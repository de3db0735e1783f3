import {useState, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {backupStrings} from '@locales/backup';
import {startupStrings} from '@locales/startup';
import {TypedConfirmationSheet} from '@modules/settings';
import {useServices} from '@services/ServicesContext';
import {deleteUnreadableDatabase} from './replaceUnreadableDatabase';
import {StartupFailureView} from './StartupFailureView';

interface KeyLostViewProps {
  onChooseRestore: () => void;
  onRestart: () => void;
}

export function KeyLostView({
  onChooseRestore,
  onRestart,
}: KeyLostViewProps): ReactNode {
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  async function startOver(): Promise<void> {
    await deleteUnreadableDatabase(services);
    onRestart();
  }

  return (
    <StartupFailureView failure="keyLost" onRetry={onRestart}>
      <Button label={backupStrings.restore.title} onPress={onChooseRestore} />
      <Button
        label={startupStrings.startOver.label}
        variant="destructiveText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <TypedConfirmationSheet
          {...startupStrings.startOver}
          onConfirm={startOver}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </StartupFailureView>
  );
}
