import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button, LinkButton } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EarnedSealCard } from '../../components/EarnedSealCard';
import { CheckIcon, CopyIcon } from '../../components/icons';
import { GlowingIcon, MessageView } from '../../components/MessageView';
import { ScrollColumn, StackScreen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { formatInteger, pluralize } from '../../domain/countFormat';
import { useServices } from '../../hooks/useServices';
import type { ImportPlan, ImportSummary } from '../../state/importThunks';
import { colors } from '../../theme/colors';
import { metrics } from '../../theme/metrics';
import { HighlightsSection } from './HighlightsSection';
import { describeSkippedRows } from './skippedRowText';

interface SummaryStepProps {
  plan: ImportPlan;
  summary: ImportSummary;
  onImportAnother: () => void;
}

export function SummaryStep({ plan, summary, onImportAnother }: SummaryStepProps): ReactElement {
  const navigation = useNavigation();
  const { device } = useServices();
  const { addedTransactionCount, newDebitCount, flagCount, highlights, earnedSealIds } = summary;
  const skippedLines = describeSkippedRows(plan.skippedRows, plan.matchedRows.length);

  useEffect(() => device.playHaptic('success'), [device]);

  return (
    <StackScreen
      footer={
        <Button
          label="See my watchlist"
          onPress={() => navigation.navigate('Tabs', { screen: 'Watchlist' }, { pop: true })}
        />
      }
    >
      <ScrollColumn>
        {addedTransactionCount > 0 ? (
          <MessageView
            picture={<GlowingIcon icon={CheckIcon} color={colors.success} />}
            title="Statement imported"
          />
        ) : (
          <MessageView
            picture={<GlowingIcon icon={CopyIcon} color={colors.link} />}
            title="Nothing new here"
            message="Every transaction in this file was already imported."
          />
        )}
        <ListCard>
          <Row gap={4} align="flex-start" style={styles.cardSection}>
            <Statistic count={addedTransactionCount} noun="transaction" />
            <Statistic count={newDebitCount} noun="new recurring debit" />
            <Statistic
              count={flagCount}
              noun="flag"
              color={flagCount > 0 ? colors.flag : undefined}
            />
          </Row>
          {skippedLines.length > 0 && (
            <Column gap={2} style={styles.cardSection}>
              {skippedLines.map((line) => (
                <AppText key={line} variant="caption" align="center">
                  {line}
                </AppText>
              ))}
            </Column>
          )}
        </ListCard>
        <HighlightsSection highlights={highlights} />
        {earnedSealIds.map((sealId) => (
          <EarnedSealCard key={sealId} sealId={sealId} />
        ))}
        <LinkButton label="Import another statement" onPress={onImportAnother} />
      </ScrollColumn>
    </StackScreen>
  );
}

function Statistic({
  count,
  noun,
  color,
}: {
  count: number;
  noun: string;
  color?: string;
}): ReactElement {
  const label = pluralize(count, noun);
  return (
    <Column fill align="center" accessible aria-label={`${formatInteger(count)} ${label}`}>
      <AppText
        variant="title"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.count}
      >
        {formatInteger(count)}
      </AppText>
      <AppText variant="fine" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  cardSection: { paddingVertical: metrics.gap, paddingHorizontal: 8 },
  count: { fontSize: 26 },
});
