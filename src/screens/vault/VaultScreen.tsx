import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { getCadenceLabel } from '../../components/debitLabels';
import { DebitRow } from '../../components/DebitRow';
import { Glow } from '../../components/Glow';
import { LockOpenIcon, VaultIcon } from '../../components/icons';
import { MessageView } from '../../components/MessageView';
import { ScrollColumn, TabScreen } from '../../components/Screen';
import { SealBadge } from '../../components/SealBadge';
import { Column, Row } from '../../components/Stack';
import { formatCount } from '../../domain/countFormat';
import { formatTimestampDate } from '../../domain/dateFormat';
import { isStopped } from '../../domain/flags/flagStatus';
import { calculateMonthlyCents } from '../../domain/forecast';
import { formatRand } from '../../domain/money';
import { listVaultItems, type WatchlistItem } from '../../domain/watchlist';
import { useDebitStateChange } from '../../hooks/useDebitStateChange';
import { useAppSelector } from '../../hooks/useStore';
import { selectWatchlistItems } from '../../state/selectors';
import { colors } from '../../theme/colors';

export function VaultScreen(): ReactElement {
  const items = listVaultItems(useAppSelector(selectWatchlistItems));
  return (
    <TabScreen title="Vault" subtitle="Debits you trust">
      {items.length === 0 ? (
        <EmptyVault />
      ) : (
        <CardList
          sections={[{ key: 'locked', items }]}
          getItemKey={({ debit }) => debit.id}
          renderItem={(item) => <VaultRow {...item} />}
          header={<VaultTotalCard items={items} />}
          footer={
            <AppText variant="caption">
              Swipe left to unlock, or open a debit and tap Unlock. Locked debits stay out of your
              score, forecast and reminders. You still hear about it if one changes.
            </AppText>
          }
        />
      )}
    </TabScreen>
  );
}

function VaultTotalCard({ items }: { items: WatchlistItem[] }): ReactElement {
  return (
    <Card accessible accentColor={colors.gold} glowColor={colors.gold}>
      <Row gap={16} rowGap={8} wrap>
        <SealBadge icon={VaultIcon} size={68} />
        <Column style={styles.total}>
          <AppText variant="caption">{formatCount(items.length, 'debit')} locked</AppText>
          <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {formatRand(calculateMonthlyCents(items.map(({ debit }) => debit)))}
          </AppText>
          <AppText variant="caption">a month</AppText>
        </Column>
      </Row>
    </Card>
  );
}

function VaultRow({ debit, openFlags }: WatchlistItem): ReactElement {
  const navigation = useNavigation();
  const changeDebitState = useDebitStateChange();
  return (
    <DebitRow
      merchantName={debit.merchantName}
      amountCents={debit.lastAmountCents}
      caption={debit.lockedAt ? `Locked ${formatTimestampDate(debit.lockedAt)}` : 'Locked'}
      amountCaption={isStopped(debit) ? 'Stopped' : getCadenceLabel(debit)}
      flags={openFlags}
      onPress={() => navigation.navigate('DebitDetail', { debitId: debit.id })}
      swipeAction={{
        label: 'Unlock',
        icon: LockOpenIcon,
        onAction: () => changeDebitState(debit, 'active'),
      }}
    />
  );
}

function EmptyVault(): ReactElement {
  const navigation = useNavigation();
  const picture = (
    <Glow color={colors.gold} size={170}>
      <SealBadge icon={VaultIcon} size={88} />
    </Glow>
  );
  return (
    <ScrollColumn isCentered>
      <MessageView
        picture={picture}
        title="Your vault is empty"
        message="Lock the debits you know and trust. Your score goes up, and Wagter only speaks up if one changes."
      >
        <Button
          label="Go to my watchlist"
          variant="secondary"
          onPress={() => navigation.navigate('Tabs', { screen: 'Watchlist' })}
        />
      </MessageView>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  // A long total wraps below the seal.
  total: { maxWidth: '100%' },
});
