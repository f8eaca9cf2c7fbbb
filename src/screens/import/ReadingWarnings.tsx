import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { CircleQuestionMarkIcon, TriangleAlertIcon } from '../../components/icons';
import { OptionList } from '../../components/OptionList';
import { formatCount } from '../../domain/countFormat';
import type { ReadingProblem, UnsignedDirection } from '../../domain/statement/types';
import { colors } from '../../theme/colors';
import { formatLineNumbers } from './skippedRowText';
import type { StatementReview, StatementSource } from './useStatementImport';

const PROBLEM_TITLES: Record<ReadingProblem['type'], string> = {
  noDateColumn: 'Which column has the dates?',
  noAmountColumn: 'Which column has the amounts?',
  unknownDirection: 'Is this money in or money out?',
  noTransactions: 'No transactions to import',
};

const DIRECTION_OPTIONS: { value: UnsignedDirection; title: string; subtitle: string }[] = [
  { value: 'debit', title: 'Money out', subtitle: 'It left my account' },
  { value: 'credit', title: 'Money in', subtitle: 'It came into my account' },
];

interface ReadingWarningsProps {
  review: StatementReview;
  onChangeSource: (source: StatementSource) => void;
}

export function ReadingWarnings({ review, onChangeSource }: ReadingWarningsProps): ReactElement {
  const { source, reading } = review;
  const { problem, balanceCheck, skippedRows } = reading;
  const unreadableRows = skippedRows.filter(({ reason }) => reason === 'unreadable');
  return (
    <>
      {problem && (
        <Banner
          isAlert
          icon={CircleQuestionMarkIcon}
          color={colors.flag}
          title={PROBLEM_TITLES[problem.type]}
          message={problem.message}
        />
      )}
      {(problem?.type === 'unknownDirection' || source.unsignedDirection) && (
        <OptionList
          options={DIRECTION_OPTIONS}
          selectedValues={[source.unsignedDirection]}
          onSelect={(unsignedDirection) => onChangeSource({ ...source, unsignedDirection })}
        />
      )}
      {!problem && balanceCheck.status === 'disagrees' && (
        <Banner
          icon={TriangleAlertIcon}
          color={colors.flag}
          title={`The balance is off on ${formatCount(balanceCheck.mismatchCount, 'row')}`}
          message={`The first is line ${balanceCheck.firstMismatchLineNumber}. Rows may be missing from the file, or a column below may be wrong. You can still import it.`}
        />
      )}
      {!problem && unreadableRows.length > 0 && (
        <Banner
          icon={TriangleAlertIcon}
          color={colors.flag}
          title={`${formatCount(unreadableRows.length, 'row')} couldn’t be read`}
          message={`The date or amount isn’t clear on ${formatLineNumbers(unreadableRows)}. The other rows can be imported.`}
        />
      )}
    </>
  );
}
