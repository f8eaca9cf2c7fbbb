import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColumnPadding } from '../hooks/useColumnPadding';
import { colors } from '../theme/colors';
import { metrics } from '../theme/metrics';
import { Divider } from './Card';
import { SectionHeader } from './SectionHeader';
import { Column } from './Stack';

export interface CardListSection<Item> {
  key: string;
  title?: string;
  accessory?: ReactNode;
  items: readonly Item[];
}

interface CardListProps<Item> {
  sections: CardListSection<Item>[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  /** Defaults to the padding that centres the list in the window. */
  horizontalPadding?: number;
}

type ListEntry<Item> =
  | { type: 'title'; key: string; title: string; accessory: ReactNode }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Draws each section as a card of rows, and mounts only the rows near the viewport. */
export function CardList<Item>({
  sections,
  getItemKey,
  renderItem,
  header,
  footer,
  horizontalPadding,
}: CardListProps<Item>): ReactElement {
  const columnPadding = useColumnPadding();
  const entries = sections.flatMap(({ key, title, accessory, items }): ListEntry<Item>[] => [
    ...(title ? [{ type: 'title' as const, key, title, accessory }] : []),
    ...items.map((item, index) => ({
      type: 'item' as const,
      key: getItemKey(item),
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ]);

  const renderEntry = (entry: ListEntry<Item>): ReactElement => {
    if (entry.type === 'title')
      return <SectionHeader title={entry.title} accessory={entry.accessory} />;
    return (
      <View style={entry.isLast && styles.sectionEnd}>
        <View
          style={[styles.row, entry.isFirst && styles.firstRow, entry.isLast && styles.lastRow]}
        >
          {!entry.isFirst && <Divider />}
          {renderItem(entry.item)}
        </View>
      </View>
    );
  };

  return (
    <FlashList
      data={entries}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => renderEntry(item)}
      ListHeaderComponent={
        <Column gap={metrics.gap} style={Boolean(header) && styles.sectionEnd}>
          {header}
        </Column>
      }
      ListFooterComponent={<Column gap={metrics.gap}>{footer}</Column>}
      // Rows move between sections; following one would scroll the list under the user's finger.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: horizontalPadding ?? columnPadding,
        paddingBottom: metrics.gutter,
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: metrics.cardRadius,
    borderTopRightRadius: metrics.cardRadius,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: metrics.cardRadius,
    borderBottomRightRadius: metrics.cardRadius,
  },
  sectionEnd: { paddingBottom: metrics.gap },
});
