import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ZapIcon } from '../../components/icons';
import { Column } from '../../components/Stack';
import { getBankLabel } from '../../domain/banks';
import { isDebitOrderKind } from '../../domain/dispute/disputeRules';
import type { DebitKind } from '../../domain/debit';
import { useAppSelector } from '../../hooks/useStore';
import { selectBank } from '../../state/selectors';
import { colors } from '../../theme/colors';

const DEBIT_ORDER_CAUTIONS = [
  'A reversal doesn’t stop the next debit, and a stop doesn’t cancel your contract.',
  'Disputing a valid debit can lapse a policy.',
  'A DebiCheck debit that matches what you approved can’t be reversed.',
];

/** No bank says that an email lodges a dispute, so its own route stands beside the letter. */
export function BankRouteBanner({ kind }: { kind: DebitKind }): ReactElement {
  const bank = useAppSelector(selectBank);
  const reversalPath = isDebitOrderKind(kind) ? bank.reversalPath : null;
  const appRoute = reversalPath ? `In the app: ${reversalPath}. Or` : 'Use the bank’s app, or';
  const phoneRoute = `call ${bank.phoneNumber?.replace(/ /g, '\u00A0') ?? 'them'}.`;
  return (
    <Banner
      icon={ZapIcon}
      color={colors.link}
      title={`Lodge it with ${getBankLabel(bank)} too`}
      message={`${appRoute} ${phoneRoute} This letter is your written record.`}
    />
  );
}

export function DisputeCautions({ kind }: { kind: DebitKind }): ReactElement | null {
  if (!isDebitOrderKind(kind)) return null;
  return (
    <Column gap={6}>
      {DEBIT_ORDER_CAUTIONS.map((caution) => (
        <AppText key={caution} variant="caption">
          {caution}
        </AppText>
      ))}
    </Column>
  );
}
