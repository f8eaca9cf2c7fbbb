import type { ReactElement } from 'react';

import { MissingDebitView } from '../../components/MissingDebitView';
import { suggestDisputedCharge } from '../../domain/dispute/disputeRules';
import { useAppSelector } from '../../hooks/useStore';
import type { StackRouteProps } from '../../navigation/routes';
import { selectDebitCharges, selectWatchlistItem } from '../../state/selectors';
import { DisputeEditor } from './DisputeEditor';

export function DisputeScreen({ navigation, route }: StackRouteProps<'Dispute'>): ReactElement {
  const { debitId } = route.params;
  const item = useAppSelector((state) => selectWatchlistItem(state, debitId));
  const charges = useAppSelector((state) => selectDebitCharges(state, debitId));
  const suggestedCharge = item && suggestDisputedCharge(charges, item.openFlags);
  if (!item || !suggestedCharge) return <MissingDebitView />;
  return (
    <DisputeEditor
      key={debitId}
      item={item}
      charges={charges}
      suggestedCharge={suggestedCharge}
      onDiscarded={navigation.goBack}
      onSent={(disputeId) => navigation.replace('SentDispute', { debitId, disputeId })}
    />
  );
}
