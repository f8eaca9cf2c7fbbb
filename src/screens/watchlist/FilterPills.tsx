import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { filterWatchlist, type WatchlistFilter, type WatchlistItem } from '../../domain/watchlist';
import { applyOpacity, colors } from '../../theme/colors';
import { metrics } from '../../theme/metrics';

const FILTERS: { filter: WatchlistFilter; label: string }[] = [
  { filter: 'all', label: 'All' },
  { filter: 'flagged', label: 'Flagged' },
  { filter: 'locked', label: 'Locked' },
];

interface FilterPillsProps {
  items: readonly WatchlistItem[];
  selectedFilter: WatchlistFilter;
  onSelectFilter: (filter: WatchlistFilter) => void;
}

export function FilterPills({
  items,
  selectedFilter,
  onSelectFilter,
}: FilterPillsProps): ReactElement {
  return (
    <Row gap={8} rowGap={0} wrap role="radiogroup" aria-label="Filter" style={styles.pills}>
      {FILTERS.map(({ filter, label }) => {
        const isSelected = filter === selectedFilter;
        return (
          <Touchable
            key={filter}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelectFilter(filter)}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? colors.link : colors.textSecondary}
                style={styles.label}
              >
                {`${label} ${filterWatchlist(items, filter).length}`}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  pills: { marginVertical: -4 },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: metrics.pillRadius,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedPill: { borderColor: colors.link, backgroundColor: applyOpacity(colors.action, 0.14) },
  label: { fontSize: 14 },
});
