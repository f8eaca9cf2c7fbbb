import { useState } from 'react';

import type { ProgressReporter } from '../../domain/chunks';
import { detectColumnMap } from '../../domain/statement/columnDetection';
import {
  MAX_STATEMENT_BYTES,
  READ_FAILURE_REFUSAL,
  TOO_LARGE_REFUSAL,
} from '../../domain/statement/refusals';
import { readStatement } from '../../domain/statement/statementReading';
import { parseStatementTable, type StatementTable } from '../../domain/statement/statementTable';
import type {
  ColumnMap,
  FileRefusal,
  StatementReading,
  UnsignedDirection,
} from '../../domain/statement/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLongTask } from '../../hooks/useLongTask';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import {
  planImport,
  saveImport,
  type ImportPlan,
  type ImportSummary,
} from '../../state/importThunks';

/** A file and the user's choices on how to read it. */
export interface StatementSource {
  fileName: string;
  table: StatementTable;
  columnMap: ColumnMap;
  unsignedDirection: UnsignedDirection | null;
}

export interface StatementReview {
  source: StatementSource;
  reading: StatementReading;
  /** Null while duplicates are being checked, and while the reading has a problem. */
  plan: ImportPlan | null;
}

type ImportState =
  | { stage: 'choose'; refusal?: FileRefusal }
  | { stage: 'reading'; fileName: string }
  | { stage: 'review'; review: StatementReview; hasSaveFailed?: boolean }
  | { stage: 'saving'; fileName: string }
  | { stage: 'summary'; plan: ImportPlan; summary: ImportSummary };

interface StatementImportFlow {
  state: ImportState;
  progress: number;
  chooseFile: () => void;
  changeSource: (source: StatementSource) => void;
  confirmImport: (review: StatementReview) => void;
  restartImport: () => void;
}

/** The share of the "reading" progress bar that splitting the file into cells takes. */
const PARSE_PROGRESS_SHARE = 0.4;

export function useStatementImport(): StatementImportFlow {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const { progress, runTask, cancelTask } = useLongTask();
  const [state, setState] = useState<ImportState>({ stage: 'choose' });

  const handleReadError = (error: unknown): void => {
    console.warn('Statement read failed', error);
    setState({ stage: 'choose', refusal: READ_FAILURE_REFUSAL });
  };

  /** Shows the preview as soon as the rows are read, and the plan once they are hashed. */
  const reviewSource = async (
    source: StatementSource,
    reportProgress: ProgressReporter,
  ): Promise<void> => {
    const { table, columnMap, unsignedDirection } = source;
    const reading = await readStatement(table, columnMap, unsignedDirection, (fraction) =>
      reportProgress(PARSE_PROGRESS_SHARE + fraction * (1 - PARSE_PROGRESS_SHARE)),
    );
    setState({ stage: 'review', review: { source, reading, plan: null } });
    const plan = await dispatch(planImport(reading, reportProgress));
    setState({ stage: 'review', review: { source, reading, plan } });
  };

  const openFile = async (
    fileName: string,
    bytes: Uint8Array,
    reportProgress: ProgressReporter,
  ): Promise<void> => {
    const parsed = await parseStatementTable(bytes, (fraction) =>
      reportProgress(fraction * PARSE_PROGRESS_SHARE),
    );
    if ('refusal' in parsed) return setState({ stage: 'choose', refusal: parsed.refusal });
    const { table } = parsed;
    await reviewSource(
      { fileName, table, columnMap: detectColumnMap(table), unsignedDirection: null },
      reportProgress,
    );
  };

  const picking = useAsyncAction(async () => {
    try {
      const pick = await files.pickFile(MAX_STATEMENT_BYTES);
      if (pick.status === 'tooLarge') setState({ stage: 'choose', refusal: TOO_LARGE_REFUSAL });
      if (pick.status !== 'picked') return;
      setState({ stage: 'reading', fileName: pick.fileName });
      runTask((reportProgress) => openFile(pick.fileName, pick.bytes, reportProgress)).catch(
        handleReadError,
      );
    } catch (error) {
      handleReadError(error);
    }
  }, READ_FAILURE_REFUSAL.message);

  const saving = useAsyncAction(async (review: StatementReview) => {
    const { source, plan } = review;
    if (!plan) return;
    setState({ stage: 'saving', fileName: source.fileName });
    try {
      await runTask(async (reportProgress) => {
        const summary = await dispatch(
          saveImport(source.fileName, source.columnMap, plan, reportProgress),
        );
        setState({ stage: 'summary', plan, summary });
      });
    } catch (error) {
      console.warn('Import save failed', error);
      setState({ stage: 'review', review, hasSaveFailed: true });
    }
  }, 'Couldn’t save this statement.');

  const changeSource = (source: StatementSource): void => {
    if (state.stage !== 'review') return;
    setState({ stage: 'review', review: { ...state.review, source, plan: null } });
    runTask((reportProgress) => reviewSource(source, reportProgress)).catch(handleReadError);
  };

  const restartImport = (): void => {
    cancelTask();
    setState({ stage: 'choose' });
  };

  return {
    state,
    progress,
    chooseFile: () => picking.run(),
    changeSource,
    confirmImport: saving.run,
    restartImport,
  };
}
