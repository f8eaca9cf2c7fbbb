import type { ColumnMap, ColumnRole } from './types';

const SINGLE_COLUMN_ROLES = [
  'date',
  'amount',
  'debit',
  'credit',
  'fee',
  'direction',
  'balance',
] as const;

/** Returns every column index that has a role in `columnMap`. */
export function listAssignedColumns(columnMap: ColumnMap): number[] {
  const indexes = SINGLE_COLUMN_ROLES.flatMap((role) => columnMap[role] ?? []);
  return [...indexes, ...columnMap.description];
}

function releaseColumn(columnMap: ColumnMap, columnIndex: number): ColumnMap {
  const description = columnMap.description.filter((index) => index !== columnIndex);
  const releasedMap = { ...columnMap, description };
  for (const role of SINGLE_COLUMN_ROLES) {
    if (releasedMap[role] === columnIndex) releasedMap[role] = null;
  }
  return releasedMap;
}

/**
 * Gives `role` to a column, which loses any other role. A null `columnIndex` clears the role. For
 * `description` it toggles the column in the list. `amount` and the split roles exclude each other.
 */
export function assignColumn(
  columnMap: ColumnMap,
  role: ColumnRole,
  columnIndex: number | null,
): ColumnMap {
  if (columnIndex === null) return { ...columnMap, [role]: role === 'description' ? [] : null };

  const releasedMap = releaseColumn(columnMap, columnIndex);
  switch (role) {
    case 'description':
      return columnMap.description.includes(columnIndex)
        ? releasedMap
        : { ...releasedMap, description: [...releasedMap.description, columnIndex] };
    case 'amount':
      return { ...releasedMap, amount: columnIndex, debit: null, credit: null };
    case 'debit':
    case 'credit':
      return { ...releasedMap, [role]: columnIndex, amount: null };
    default:
      return { ...releasedMap, [role]: columnIndex };
  }
}
