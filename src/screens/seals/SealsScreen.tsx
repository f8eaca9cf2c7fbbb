import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ScrollColumn, TabScreen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { splitIntoChunks } from '../../domain/chunks';
import { useAppSelector } from '../../hooks/useStore';
import { selectSealProgress } from '../../state/selectors';
import { metrics } from '../../theme/metrics';
import { SealTile } from './SealTile';

/** Above this, a seal's name needs a tile of twice the width. */
const LARGE_FONT_SCALE = 1.5;

export function SealsScreen(): ReactElement {
  const seals = useAppSelector((state) => state.snapshot.seals);
  const progress = useAppSelector(selectSealProgress);
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= metrics.wideBreakpoint;
  const columnCount = (isWide ? 4 : 2) / (fontScale > LARGE_FONT_SCALE ? 2 : 1);
  const earnedSeals = seals.filter(({ earnedAt }) => earnedAt !== null);
  const orderedSeals = [...earnedSeals, ...seals.filter(({ earnedAt }) => earnedAt === null)];
  return (
    <TabScreen
      title="Seals"
      subtitle={`${earnedSeals.length} of ${seals.length} earned`}
      maxWidth={metrics.wideMaxWidth}
    >
      <ScrollColumn maxWidth={metrics.wideMaxWidth}>
        {splitIntoChunks(orderedSeals, columnCount).map((rowSeals, rowIndex) => (
          <Row key={rowIndex} align="stretch">
            {rowSeals.map((seal) => (
              <SealTile
                key={seal.id}
                seal={seal}
                progress={progress[seal.id]}
                badgeSize={isWide ? 96 : 62}
              />
            ))}
          </Row>
        ))}
      </ScrollColumn>
    </TabScreen>
  );
}
