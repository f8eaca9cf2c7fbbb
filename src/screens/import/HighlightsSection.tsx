import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { LinkButton } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { FLAG_PRESENTATIONS } from '../../components/flagPresentation';
import { CircleQuestionMarkIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/SectionHeader';
import { IconTile } from '../../components/Tile';
import type { ImportHighlight } from '../../domain/importSummary';
import { useAppSelector } from '../../hooks/useStore';
import { selectDebits } from '../../state/selectors';
import { colors } from '../../theme/colors';
import { describeHighlight } from './highlightText';

const COLLAPSED_ROW_COUNT = 5;

export function HighlightsSection({
  highlights,
}: {
  highlights: ImportHighlight[];
}): ReactElement | null {
  const navigation = useNavigation();
  const debits = useAppSelector(selectDebits);
  const charges = useAppSelector((state) => state.snapshot.charges);
  const [isExpanded, setIsExpanded] = useState(false);
  // The user can rename or delete a debit and come back to this list.
  const currentHighlights = highlights.flatMap(({ debit: { id }, flag }) => {
    const debit = debits.find((candidate) => candidate.id === id);
    return debit ? [{ debit, flag }] : [];
  });
  if (currentHighlights.length === 0) return null;

  const isTruncated = !isExpanded && currentHighlights.length > COLLAPSED_ROW_COUNT;
  return (
    <Section
      title="Worth a look"
      accessory={
        isTruncated && (
          <LinkButton
            label={`Show all ${currentHighlights.length}`}
            onPress={() => setIsExpanded(true)}
          />
        )
      }
    >
      <ListCard>
        {currentHighlights
          .slice(0, isTruncated ? COLLAPSED_ROW_COUNT : undefined)
          .map(({ debit, flag }) => (
            <ListRow
              key={debit.id}
              title={flag?.title ?? 'New debit order'}
              subtitle={describeHighlight(
                { debit, flag },
                charges.filter(({ debitId }) => debitId === debit.id),
              )}
              leading={
                flag ? (
                  <IconTile {...FLAG_PRESENTATIONS[flag.type]} />
                ) : (
                  <IconTile icon={CircleQuestionMarkIcon} color={colors.link} />
                )
              }
              onPress={() => navigation.navigate('DebitDetail', { debitId: debit.id })}
            />
          ))}
      </ListCard>
    </Section>
  );
}
