import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CircleAlertIcon } from '../../components/icons';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollColumn, StackScreen } from '../../components/Screen';
import { Section } from '../../components/SectionHeader';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { Column } from '../../components/Stack';
import { formatCount } from '../../domain/countFormat';
import { colors } from '../../theme/colors';
import { ColumnMapSection } from './ColumnMapSection';
import { FileSummaryCard } from './FileSummaryCard';
import { PreviewSection } from './PreviewSection';
import { ReadingWarnings } from './ReadingWarnings';
import { describeSkippedRows } from './skippedRowText';
import type { StatementReview, StatementSource } from './useStatementImport';

interface ReviewStepProps {
  review: StatementReview;
  progress: number;
  hasSaveFailed?: boolean;
  onChangeSource: (source: StatementSource) => void;
  onConfirm: () => void;
  onChooseAnotherFile: () => void;
}

export function ReviewStep({
  review,
  progress,
  hasSaveFailed,
  onChangeSource,
  onConfirm,
  onChooseAnotherFile,
}: ReviewStepProps): ReactElement {
  const { source, reading, plan } = review;
  const [isAccountQuestionOpen, setIsAccountQuestionOpen] = useState(false);
  const skippedLines = reading.problem
    ? []
    : describeSkippedRows(reading.skippedRows, plan?.matchedRows.length ?? 0);

  const footer = (
    <Column gap={10}>
      {hasSaveFailed && (
        <Banner
          isAlert
          icon={CircleAlertIcon}
          color={colors.danger}
          title="Couldn’t save this statement"
          message="Nothing was imported. Check your phone’s free space and try again."
        />
      )}
      {!plan && !reading.problem && (
        <ProgressBar fraction={progress} accessibilityLabel="Checking for duplicates" />
      )}
      <Button
        label={getConfirmLabel(review)}
        isDisabled={!plan}
        onPress={plan?.isPossiblyOtherAccount ? () => setIsAccountQuestionOpen(true) : onConfirm}
      />
    </Column>
  );

  return (
    <StackScreen footer={footer}>
      <ScrollColumn>
        <FileSummaryCard fileName={source.fileName} reading={reading} />
        <ReadingWarnings review={review} onChangeSource={onChangeSource} />
        <ColumnMapSection
          columns={source.table.columns}
          columnMap={source.columnMap}
          onChangeColumnMap={(columnMap) =>
            onChangeSource({ ...source, columnMap, unsignedDirection: null })
          }
        />
        {reading.transactions.length > 0 && <PreviewSection transactions={reading.transactions} />}
        {skippedLines.length > 0 && (
          <Section title="Left out">
            <Card>
              <Column gap={4}>
                {skippedLines.map((line) => (
                  <AppText key={line} variant="caption">
                    {line}
                  </AppText>
                ))}
              </Column>
            </Card>
          </Section>
        )}
      </ScrollColumn>
      {isAccountQuestionOpen && (
        <ConfirmSheet
          title="Is this the same account?"
          message="This file covers dates you’ve already imported, but none of its rows match. Wagter watches one current account, and mixing two gives wrong results."
          confirmLabel="Yes, import it"
          onConfirm={onConfirm}
          declineLabel="No, choose another file"
          onDecline={onChooseAnotherFile}
          onClose={() => setIsAccountQuestionOpen(false)}
        />
      )}
    </StackScreen>
  );
}

function getConfirmLabel({ reading, plan }: StatementReview): string {
  if (reading.problem) return 'Import';
  if (!plan) return 'Checking for duplicates…';
  const newCount = plan.newTransactions.length;
  return newCount === 0
    ? 'Continue with nothing new'
    : `Import ${formatCount(newCount, 'new transaction')}`;
}
