import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LockIcon } from '../../components/icons';
import { Column, Row } from '../../components/Stack';
import type { Forecast } from '../../domain/forecast';
import { formatRand } from '../../domain/money';
import { colors } from '../../theme/colors';

export function OutflowCard({ forecast }: { forecast: Forecast }): ReactElement {
  const { outflowCents, lockedOutflowCents } = forecast;
  return (
    <Card accessible glowColor={colors.summaryGlow}>
      <AppText variant="caption">Leaving your account</AppText>
      <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit testID="forecast-outflow">
        {formatRand(outflowCents)}
      </AppText>
      {lockedOutflowCents > 0 && (
        <Row gap={6}>
          <LockIcon size={13} color={colors.gold} />
          <Column fill>
            <AppText variant="caption">
              Plus {formatRand(lockedOutflowCents)} locked in your vault
            </AppText>
          </Column>
        </Row>
      )}
    </Card>
  );
}
