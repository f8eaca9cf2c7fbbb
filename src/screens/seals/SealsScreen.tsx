import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ScrollColumn, TabScreen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { splitIntoChunks } from '../../domain/chunks';
import { useAppSelector } from '../../hooks/useStore';
import { selectSealProgress } from '../../state/selectors';
import { metrics } from '../../theme/metrics';
import { SealTile } from './SealTile';

export function SealsScreen(): ReactElement {
  const seals = useAppSelector((state) => state.snapshot.seals);
  const progress = useAppSelector(selectSealProgress);
  const columnCount = useWindowDimensions().width >= metrics.wideBreakpoint ? 4 : 2;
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
                badgeSize={columnCount === 4 ? 96 : 62}
              />
            ))}
          </Row>
        ))}
      </ScrollColumn>
    </TabScreen>
  );
}
