import type { ReactElement } from 'react';

import { ListCard } from '../../components/Card';
import { Glow } from '../../components/Glow';
import { BellIcon, CalendarClockIcon, ShieldCheckIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { IconTile } from '../../components/Tile';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { colors } from '../../theme/colors';
import { StepHeading } from './StepHeading';

export function RemindersStep(): ReactElement {
  return (
    <>
      <Glow color={colors.gold} size={170}>
        <IconTile icon={BellIcon} color={colors.gold} size={80} />
      </Glow>
      <StepHeading
        title="Get a heads-up"
        message="Wagter can remind you on the morning a debit is due, so the money is there."
      />
      <ListCard>
        <ListRow
          title={`Once a day, at ${DEFAULT_SETTINGS.reminderTime}`}
          subtitle="Only on days when something is due."
          leading={<IconTile icon={CalendarClockIcon} color={colors.gold} />}
        />
        <ListRow
          title="Names and amounts only"
          subtitle="Never a reference or account number."
          leading={<IconTile icon={ShieldCheckIcon} color={colors.gold} />}
        />
      </ListCard>
    </>
  );
}
