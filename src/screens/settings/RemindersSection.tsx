import type { ReactElement } from 'react';

import { ListCard } from '../../components/Card';
import { ControlRow } from '../../components/ListRow';
import { Section } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useCommit } from '../../hooks/useCommit';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectSettings } from '../../state/selectors';
import { updateSettings } from '../../state/settingsThunks';

export function RemindersSection(): ReactElement {
  const commit = useCommit();
  const { TimePicker } = useServices();
  const { notificationsEnabled, reminderTime } = useAppSelector(selectSettings);
  return (
    <Section title="Reminders">
      <ListCard>
        <SwitchRow
          label="Notifications"
          isOn={notificationsEnabled}
          onChange={(isOn) => commit(updateSettings({ notificationsEnabled: isOn }))}
        />
        {notificationsEnabled && (
          <ControlRow label="Reminder time">
            <TimePicker
              time={reminderTime}
              onChangeTime={(time) => commit(updateSettings({ reminderTime: time }))}
            />
          </ControlRow>
        )}
      </ListCard>
    </Section>
  );
}
