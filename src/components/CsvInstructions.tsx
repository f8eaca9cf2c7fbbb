import type { ReactElement } from 'react';

import { useAppSelector } from '../hooks/useStore';
import { selectBank } from '../state/selectors';
import { colors } from '../theme/colors';
import { AppText } from './AppText';
import { ListCard } from './Card';
import { RowFrame } from './ListRow';
import { Column } from './Stack';
import { Monogram } from './Tile';

export function CsvInstructions(): ReactElement {
  const bank = useAppSelector(selectBank);
  const steps = [
    bank.csvInstructions,
    'Pick the longest period on offer. Three months or more works best.',
    'Save the file on this phone, then choose it in Wagter.',
  ];
  return (
    <ListCard>
      {steps.map((step, index) => (
        <RowFrame key={step}>
          <Monogram name={String(index + 1)} size={30} color={colors.link} />
          <Column fill>
            <AppText>{step}</AppText>
          </Column>
        </RowFrame>
      ))}
    </ListCard>
  );
}
