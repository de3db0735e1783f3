import {useState, type ReactNode} from 'react';
import {SwitchRow} from '@components/fields/SwitchRow';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {RowList} from '@components/RowList';
import {countdownStrings as strings} from '@locales/timers';
import {useCountdownSound} from '../hooks/useCountdownSound';
import {PresetsSheet} from './PresetsSheet';

export function CountdownOptions(): ReactNode {
  const {hasSound, setHasSound} = useCountdownSound();
  const [isPresetsOpen, setIsPresetsOpen] = useState(false);
  return (
    <>
      <Panel isList>
        <RowList>
          <SwitchRow
            title={strings.sound.title}
            subtitle={hasSound ? strings.sound.on : strings.sound.off}
            isOn={hasSound}
            onChange={setHasSound}
          />
          <ListRow
            title={strings.presets.edit}
            hasChevron
            accessibilityLabel={strings.presets.edit}
            onPress={() => setIsPresetsOpen(true)}
          />
        </RowList>
      </Panel>
      {isPresetsOpen && (
        <PresetsSheet onDismiss={() => setIsPresetsOpen(false)} />
      )}
    </>
  );
}
