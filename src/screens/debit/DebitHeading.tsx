import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { getCadenceLabel } from '../../components/debitLabels';
import { PencilIcon } from '../../components/icons';
import { Column, Row } from '../../components/Stack';
import { Monogram } from '../../components/Tile';
import { Touchable } from '../../components/Touchable';
import type { DebitKind, RecurringDebit } from '../../domain/debit';
import { colors } from '../../theme/colors';

const MAX_TITLE_LENGTH = 28;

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
    debit.reference && `Ref\u00A0${debit.reference}`,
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
          <AppText
            variant="title"
            maxFontSizeMultiplier={1.5}
            style={[styles.name, debit.merchantName.length > MAX_TITLE_LENGTH && styles.longName]}
          >
            {debit.merchantName}
          </AppText>
          <View>
            <PencilIcon size={16} color={colors.link} />
          </View>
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
  longName: { fontSize: 18, lineHeight: 23, letterSpacing: -0.2 },
  caption: { marginTop: -6, marginBottom: 6 },
});
