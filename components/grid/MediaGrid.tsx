import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getGridGeometry, GRID_GAP, GRID_PADDING } from '@/lib/grid/gridGeometry';
import { splitIntoBatches } from '@/utils/arrays';

export type GridRow<Item> = { key: string; header: ReactElement } | { key: string; items: Item[] };

interface GridSection<Item> {
  header?: ReactElement;
  items: Item[];
}

interface MediaGridProps<Item> {
  sections: GridSection<Item>[];
  renderCell(item: Item): ReactNode;
  /** Scrolls away above the grid. */
  header?: ReactNode;
  listRef?: Ref<FlashListRef<GridRow<Item>>>;
}

function createRows<Item extends { id: string }>(sections: GridSection<Item>[], columnCount: number): GridRow<Item>[] {
  return sections.flatMap(({ header, items }, sectionIndex) => [
    ...(header ? [{ key: `header-${sectionIndex}`, header }] : []),
    ...splitIntoBatches(items, columnCount).map((rowItems) => ({ key: rowItems[0].id, items: rowItems })),
  ]);
}

/** A window-wide grid of square cells that mounts only the visible rows. */
export default function MediaGrid<Item extends { id: string }>({
  sections,
  renderCell,
  header,
  listRef,
}: MediaGridProps<Item>) {
  const { columnCount, cellSize } = getGridGeometry(useWindowDimensions().width);
  const rows = useMemo(() => createRows(sections, columnCount), [sections, columnCount]);

  function renderRow({ item: row }: { item: GridRow<Item> }) {
    if ('header' in row) return row.header;
    return (
      <View style={styles.row}>
        {/* Column keys let a recycled row reuse its cells. */}
        {row.items.map((item, columnIndex) => (
          <View key={columnIndex} style={{ width: cellSize, height: cellSize }}>
            {renderCell(item)}
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => ('header' in row ? 'header' : 'cells')}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: GRID_GAP },
  header: { paddingBottom: GRID_PADDING },
  row: { flexDirection: 'row', gap: GRID_GAP, paddingHorizontal: GRID_PADDING, paddingBottom: GRID_GAP },
});
