import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { getCadenceLabel } from '../../components/debitLabels';
import { PencilIcon } from '../../components/icons';
import { Column, Row } from '../../components/Stack';
import { Monogram } from '../../components/Tile';
import { Touchable } from '../../components/Touchable';
import type { DebitKind, RecurringDebit } from '../../domain/debit';
import { colors } from '../../theme/colors';

const KIND_LABELS: Record<DebitKind, string> = {
  debitOrder: 'debit order',
  card: 'card charge',
  fee: 'bank fee',
  other: 'debit',
};

export function DebitHeading({
  debit,
  onRename,
}: {
  debit: RecurringDebit;
  onRename: () => void;
}): ReactElement {
  const cadenceLabel = getCadenceLabel(debit);
  const captionParts = [
    debit.cadence ? `${cadenceLabel} ${KIND_LABELS[debit.kind]}` : cadenceLabel,
    debit.reference && `Ref ${debit.reference}`,
  ];
  return (
    <Row gap={14}>
      <Monogram name={debit.merchantName} size={56} />
      <Column fill>
        <Touchable
          aria-label={`Rename ${debit.merchantName}`}
          onPress={onRename}
          style={styles.nameButton}
        >
          <AppText variant="title" style={styles.name}>
            {debit.merchantName}
          </AppText>
          <PencilIcon size={16} color={colors.link} />
        </Touchable>
        <AppText variant="caption" selectable style={styles.caption}>
          {captionParts.filter(Boolean).join(' · ')}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  nameButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 10,
    paddingVertical: 6,
  },
  name: { flexShrink: 1, fontSize: 24, lineHeight: 29 },
  caption: { marginTop: -6, marginBottom: 6 },
});
