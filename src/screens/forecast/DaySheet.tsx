import type { ReactElement } from 'react';

import { ListCard } from '../../components/Card';
import { getCadenceLabel } from '../../components/debitLabels';
import { DebitRow } from '../../components/DebitRow';
import { Sheet } from '../../components/sheets/Sheet';
import type { CalendarDate } from '../../domain/calendarDate';
import { formatCount } from '../../domain/countFormat';
import { formatWeekdayDate } from '../../domain/dateFormat';
import { sumExpectedCharges, type ExpectedCharge } from '../../domain/forecast';
import { formatRand } from '../../domain/money';

interface DaySheetProps {
  date: CalendarDate;
  charges: ExpectedCharge[];
  onOpenDebit: (debitId: string) => void;
  onClose: () => void;
}

export function DaySheet({ date, charges, onOpenDebit, onClose }: DaySheetProps): ReactElement {
  const message =
    charges.length === 0
      ? 'No debits are expected on this day.'
      : `${formatCount(charges.length, 'debit')} · ${formatRand(sumExpectedCharges(charges))}`;
  return (
    <Sheet title={formatWeekdayDate(date)} message={message} onClose={onClose}>
      {charges.length > 0 && (
        <ListCard>
          {charges.map(({ debit }) => (
            <DebitRow
              key={debit.id}
              onPress={() => onOpenDebit(debit.id)}
              merchantName={debit.merchantName}
              amountCents={debit.meanAmountCents}
              caption={getCadenceLabel(debit)}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
