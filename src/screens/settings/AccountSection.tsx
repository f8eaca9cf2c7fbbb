import { useState, type ReactElement } from 'react';

import { BankList } from '../../components/BankList';
import { ListCard } from '../../components/Card';
import { ValueRow } from '../../components/ListRow';
import { PaydayGrid } from '../../components/PaydayGrid';
import { Section } from '../../components/SectionHeader';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { DisputesEmailSheet } from '../../components/sheets/DisputesEmailSheet';
import { HolderSheet } from '../../components/sheets/HolderSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { getBank, type Bank } from '../../domain/banks';
import { formatOrdinalDay } from '../../domain/dateFormat';
import { getBankDefaults, hasCustomDisputesEmail, type Settings } from '../../domain/settings';
import { useCommit } from '../../hooks/useCommit';
import { useAppSelector } from '../../hooks/useStore';
import { selectSettings } from '../../state/selectors';
import { updateSettings } from '../../state/settingsThunks';
import { colors } from '../../theme/colors';

export function AccountSection(): ReactElement {
  const commit = useCommit();
  const settings = useAppSelector(selectSettings);
  const { holderName, bankId, disputesEmail, paydayDay } = settings;
  const [sheetName, setSheetName] = useState<'holder' | 'bank' | 'email' | 'payday' | null>(null);
  const [pendingBank, setPendingBank] = useState<Bank | null>(null);

  const closeSheet = (): void => {
    setSheetName(null);
    setPendingBank(null);
  };
  const saveSettings = (changes: Partial<Settings>): void =>
    commit(updateSettings(changes), closeSheet);

  const selectBank = (newBankId: string): void => {
    closeSheet();
    if (newBankId === bankId) return;
    if (hasCustomDisputesEmail(settings)) setPendingBank(getBank(newBankId));
    else saveSettings(getBankDefaults(newBankId));
  };

  return (
    <Section title="You and your bank">
      <ListCard>
        <ValueRow
          label="Account holder"
          value={holderName || 'Add name'}
          valueColor={holderName ? undefined : colors.link}
          onPress={() => setSheetName('holder')}
        />
        <ValueRow label="Bank" value={getBank(bankId).name} onPress={() => setSheetName('bank')} />
        <ValueRow
          label="Disputes email"
          value={disputesEmail || 'Add address'}
          valueColor={disputesEmail ? undefined : colors.link}
          onPress={() => setSheetName('email')}
        />
        <ValueRow
          label="Payday"
          value={formatOrdinalDay(paydayDay)}
          onPress={() => setSheetName('payday')}
        />
      </ListCard>

      {sheetName === 'holder' && <HolderSheet onSaved={closeSheet} onClose={closeSheet} />}
      {sheetName === 'email' && <DisputesEmailSheet onSaved={closeSheet} onClose={closeSheet} />}
      {sheetName === 'bank' && (
        <Sheet title="Your bank" onClose={closeSheet}>
          <BankList bankId={bankId} onSelectBank={selectBank} />
        </Sheet>
      )}
      {sheetName === 'payday' && (
        <Sheet
          title="Your payday"
          message="Choose the 31st if you’re paid at month-end."
          onClose={closeSheet}
        >
          <PaydayGrid
            paydayDay={paydayDay}
            onSelectDay={(day) => saveSettings({ paydayDay: day })}
          />
        </Sheet>
      )}
      {pendingBank && (
        <ConfirmSheet
          title="Keep your disputes email?"
          message={`You’re switching to ${pendingBank.name}. Your letters now go to ${disputesEmail}, which you typed yourself.`}
          confirmLabel="Keep my address"
          onConfirm={() => saveSettings({ bankId: pendingBank.id })}
          declineLabel={
            pendingBank.disputesEmail ? `Use ${pendingBank.disputesEmail}` : 'Clear the address'
          }
          onDecline={() => saveSettings(getBankDefaults(pendingBank.id))}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
