import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Flag } from '../domain/flags/types';
import { formatRand } from '../domain/money';
import { metrics } from '../theme/metrics';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { FLAG_PRESENTATIONS } from './flagPresentation';
import { Column, Row } from './Stack';
import { Monogram } from './Tile';

interface DebitRowProps {
  merchantName: string;
  amountCents: number;
  caption: string;
  amountCaption?: string;
  flags?: readonly Flag[];
}

/** A debit in a list. The caller makes it tappable. */
export function DebitRow({
  merchantName,
  amountCents,
  caption,
  amountCaption,
  flags = [],
}: DebitRowProps): ReactElement {
  return (
    <Row align="flex-start" style={styles.row}>
      <Monogram name={merchantName} />
      <Column fill>
        <Row gap={8} align="flex-start">
          <AppText variant="strong" numberOfLines={2} style={styles.name}>
            {merchantName}
          </AppText>
          <AppText variant="amount">{formatRand(amountCents)}</AppText>
        </Row>
        <Row gap={0} justify="space-between" wrap style={styles.captions}>
          <AppText variant="caption">{caption}</AppText>
          {amountCaption && <AppText variant="caption">{amountCaption}</AppText>}
        </Row>
        {flags.length > 0 && (
          <Row gap={6} wrap style={styles.chips}>
            {flags.map(({ id, type, title }) => (
              <Chip key={id} label={title} {...FLAG_PRESENTATIONS[type]} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: metrics.cardPadding, paddingVertical: 11 },
  name: { flex: 1 },
  captions: { columnGap: 8 },
  chips: { marginTop: 5 },
});
