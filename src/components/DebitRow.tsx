import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Flag } from '../domain/flags/types';
import { formatRand } from '../domain/money';
import { metrics } from '../theme/metrics';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { FLAG_PRESENTATIONS } from './flagPresentation';
import { Column, Row } from './Stack';
import { SwipeRow, type SwipeAction } from './SwipeRow';
import { Monogram } from './Tile';
import { Touchable } from './Touchable';

/** The amount wraps below a name that would have less room than this. */
const MIN_NAME_WIDTH = 110;

interface DebitRowProps {
  merchantName: string;
  amountCents: number;
  caption: string;
  amountCaption?: string;
  flags?: readonly Flag[];
  onPress: () => void;
  swipeAction?: SwipeAction;
}

export function DebitRow({
  merchantName,
  amountCents,
  caption,
  amountCaption,
  flags = [],
  onPress,
  swipeAction,
}: DebitRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const amountText = formatRand(amountCents);
  const label = [
    merchantName,
    amountText,
    caption,
    amountCaption,
    ...flags.map(({ title }) => title),
  ]
    .filter(Boolean)
    .join(', ');
  const content = (
    <Row align="flex-start" style={styles.row}>
      <Monogram name={merchantName} />
      <Column fill>
        <Row gap={8} rowGap={0} align="flex-start" wrap>
          <AppText
            variant="strong"
            numberOfLines={2}
            style={{ flexGrow: 1, flexBasis: MIN_NAME_WIDTH * fontScale }}
          >
            {merchantName}
          </AppText>
          <AppText variant="amount">{amountText}</AppText>
        </Row>
        <Row gap={8} rowGap={0} justify="space-between" wrap>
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
  return swipeAction ? (
    <SwipeRow accessibilityLabel={label} onPress={onPress} action={swipeAction}>
      {content}
    </SwipeRow>
  ) : (
    <Touchable aria-label={label} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: metrics.cardPadding, paddingVertical: 11 },
  chips: { marginTop: 5 },
});
