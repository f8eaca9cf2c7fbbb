import { useState, type ReactElement } from 'react';

import { Button, LinkButton } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ValueRow } from '../../components/ListRow';
import { OptionList } from '../../components/OptionList';
import { Section } from '../../components/SectionHeader';
import { Sheet } from '../../components/sheets/Sheet';
import { assignColumn } from '../../domain/statement/columnAssignment';
import type { ColumnMap, ColumnRole, StatementColumn } from '../../domain/statement/types';
import { colors } from '../../theme/colors';

const ROLE_TEXTS: Record<ColumnRole, { label: string; hint: string }> = {
  date: { label: 'Date', hint: 'The day each transaction went through.' },
  description: { label: 'Description', hint: 'Tick every column that says who was paid.' },
  amount: { label: 'Amount', hint: 'One column with both money in and money out.' },
  debit: { label: 'Money out', hint: 'A column with debits only.' },
  credit: { label: 'Money in', hint: 'A column with credits only.' },
  fee: { label: 'Fee', hint: 'A column of bank fees. Each one becomes its own transaction.' },
  direction: { label: 'Debit or credit', hint: 'A column that says which way each amount went.' },
  balance: { label: 'Balance', hint: 'The running balance, used to check the amounts.' },
};

const ALL_ROLES = Object.keys(ROLE_TEXTS) as ColumnRole[];

interface ColumnMapSectionProps {
  columns: StatementColumn[];
  columnMap: ColumnMap;
  onChangeColumnMap: (columnMap: ColumnMap) => void;
}

export function ColumnMapSection({
  columns,
  columnMap,
  onChangeColumnMap,
}: ColumnMapSectionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedRole, setEditedRole] = useState<ColumnRole | null>(null);
  const roles = isExpanded
    ? ALL_ROLES
    : ALL_ROLES.filter((role) => isShownByDefault(role, columnMap));
  const closeSheet = (): void => setEditedRole(null);

  const selectColumn = (role: ColumnRole, columnIndex: number | null): void => {
    onChangeColumnMap(assignColumn(columnMap, role, columnIndex));
    if (role !== 'description') closeSheet();
  };

  return (
    <Section
      title="Columns"
      accessory={
        <LinkButton
          label={isExpanded ? 'Fewer' : 'More'}
          accessibilityLabel={isExpanded ? 'Fewer columns' : 'More columns'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      }
    >
      <ListCard>
        {roles.map((role) => {
          const labels = listColumnIndexes(columnMap, role).map(
            (columnIndex) => columns.find(({ index }) => index === columnIndex)?.label,
          );
          return (
            <ValueRow
              key={role}
              isChoice
              label={ROLE_TEXTS[role].label}
              value={labels.join(' + ') || 'Not set'}
              valueColor={labels.length === 0 ? colors.textSecondary : undefined}
              onPress={() => setEditedRole(role)}
            />
          );
        })}
      </ListCard>
      {editedRole && (
        <Sheet
          title={`${ROLE_TEXTS[editedRole].label} column`}
          message={ROLE_TEXTS[editedRole].hint}
          onClose={closeSheet}
        >
          <OptionList
            isMultiple={editedRole === 'description'}
            options={columns.map(({ index, label, sampleValues }) => ({
              value: index,
              title: label,
              subtitle: sampleValues.join('  ·  ') || 'Empty',
            }))}
            selectedValues={listColumnIndexes(columnMap, editedRole)}
            onSelect={(columnIndex) => selectColumn(editedRole, columnIndex)}
          />
          {editedRole === 'description' ? (
            <Button label="Done" onPress={closeSheet} />
          ) : (
            <Button
              label="No column"
              variant="secondary"
              onPress={() => selectColumn(editedRole, null)}
            />
          )}
        </Sheet>
      )}
    </Section>
  );
}

function listColumnIndexes(columnMap: ColumnMap, role: ColumnRole): number[] {
  return [columnMap[role] ?? []].flat();
}

function isShownByDefault(role: ColumnRole, columnMap: ColumnMap): boolean {
  if (role === 'amount') return columnMap.debit === null && columnMap.credit === null;
  if (role === 'debit' || role === 'credit') return columnMap.amount === null;
  if (role === 'fee' || role === 'direction') return columnMap[role] !== null;
  return true;
}
