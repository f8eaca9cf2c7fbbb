import { useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import {
  EllipsisIcon,
  LockIcon,
  LockOpenIcon,
  MailIcon,
  RotateCcwIcon,
} from '../../components/icons';
import { MissingDebitView } from '../../components/MissingDebitView';
import { StackScreen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import type { RecurringDebit } from '../../domain/debit';
import { useDebitStateChange } from '../../hooks/useDebitStateChange';
import { useAppSelector } from '../../hooks/useStore';
import type { StackRouteProps } from '../../navigation/routes';
import { selectDebitCharges, selectWatchlistItem } from '../../state/selectors';
import { AmountCard } from './AmountCard';
import { ChargeRow } from './ChargeRow';
import { DebitActionSheets, type DebitSheetName } from './DebitActionSheets';
import { DebitBanners } from './DebitBanners';
import { DebitHeading } from './DebitHeading';
import { DisputesSection } from './DisputesSection';
import { ExpectedDatesSection } from './ExpectedDatesSection';

export function DebitDetailScreen({
  navigation,
  route,
}: StackRouteProps<'DebitDetail'>): ReactElement {
  const { debitId } = route.params;
  const item = useAppSelector((state) => selectWatchlistItem(state, debitId));
  const charges = useAppSelector((state) => selectDebitCharges(state, debitId));
  const [sheetName, setSheetName] = useState<DebitSheetName | null>(null);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon={EllipsisIcon}
          accessibilityLabel="More actions"
          onPress={() => setSheetName('menu')}
        />
      ),
    });
  }, [navigation]);

  if (!item) return <MissingDebitView />;
  const { debit } = item;

  const header = (
    <>
      <DebitHeading debit={debit} onRename={() => setSheetName('rename')} />
      <DebitBanners item={item} hasCharges={charges.length > 0} />
      <DisputesSection debitId={debitId} />
      <AmountCard item={item} charges={charges} />
      <ExpectedDatesSection debit={debit} />
    </>
  );

  const footer = (
    <Row gap={10} align="stretch" wrap>
      <Button
        label="Dispute"
        icon={MailIcon}
        variant="secondary"
        isDisabled={charges.length === 0}
        onPress={() => navigation.navigate('Dispute', { debitId })}
        style={styles.action}
      />
      <StateButton debit={debit} />
    </Row>
  );

  return (
    <StackScreen footer={footer}>
      <CardList
        sections={charges.length > 0 ? [{ key: 'history', title: 'History', items: charges }] : []}
        getItemKey={({ id }) => id}
        renderItem={(charge) => <ChargeRow charge={charge} />}
        header={header}
      />
      <DebitActionSheets
        debit={debit}
        sheetName={sheetName}
        onChangeSheet={setSheetName}
        onDeleted={navigation.goBack}
      />
    </StackScreen>
  );
}

function StateButton({ debit }: { debit: RecurringDebit }): ReactElement {
  const changeDebitState = useDebitStateChange();
  if (debit.state === 'locked') {
    return (
      <Button
        label="Unlock"
        icon={LockOpenIcon}
        variant="secondary"
        onPress={() => changeDebitState(debit, 'active')}
        style={styles.action}
      />
    );
  }
  if (debit.state === 'cancelled') {
    return (
      <Button
        label="Watch again"
        icon={RotateCcwIcon}
        variant="secondary"
        onPress={() => changeDebitState(debit, 'active')}
        style={styles.action}
      />
    );
  }
  return (
    <Button
      label="Lock in vault"
      icon={LockIcon}
      variant={debit.state === 'active' ? 'gold' : 'secondary'}
      onPress={() => changeDebitState(debit, 'locked')}
      style={styles.action}
    />
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
