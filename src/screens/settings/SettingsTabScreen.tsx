import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { ScrollColumn, TabScreen } from '../../components/Screen';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { DeleteAccountCard } from './DeleteAccountCard';
import { PermissionBanner } from './PermissionBanner';
import { RemindersSection } from './RemindersSection';

export function SettingsTabScreen(): ReactElement {
  return (
    <TabScreen title="Settings" subtitle="Everything stays on this phone">
      <ScrollColumn>
        <PermissionBanner />
        <AccountSection />
        <RemindersSection />
        <DataSection />
        <DeleteAccountCard />
        <AppText variant="caption" align="center">
          Wagter is not a bank and can’t move money. Phone backups leave its data out, so export it
          before you change phones.
        </AppText>
      </ScrollColumn>
    </TabScreen>
  );
}
