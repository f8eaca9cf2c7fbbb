import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Column } from '../../components/Stack';
import type { StackRouteProps } from '../../navigation/routes';
import { ChooseFileStep } from './ChooseFileStep';
import { ProgressStep } from './ProgressStep';
import { ReviewStep } from './ReviewStep';
import { StepIndicator } from './StepIndicator';
import { SummaryStep } from './SummaryStep';
import { useStatementImport } from './useStatementImport';

const STEP_INDEX_BY_STAGE = { choose: 0, reading: 0, review: 1, saving: 1, summary: 2 };

export function ImportScreen({ navigation }: StackRouteProps<'Import'>): ReactElement {
  const { state, progress, chooseFile, changeSource, confirmImport, restartImport } =
    useStatementImport();

  // Back steps from the review to the file choice. Nothing leaves the screen during a save.
  usePreventRemove(state.stage === 'review' || state.stage === 'saving', ({ data: { action } }) => {
    if (state.stage === 'saving') return;
    if (action.type === 'GO_BACK' || action.type === 'POP') restartImport();
    else navigation.dispatch(action);
  });

  return (
    <Column fill>
      <StepIndicator currentIndex={STEP_INDEX_BY_STAGE[state.stage]} />
      {state.stage === 'choose' && (
        <ChooseFileStep refusal={state.refusal} onChooseFile={chooseFile} />
      )}
      {state.stage === 'reading' && (
        <ProgressStep
          title="Reading your statement"
          fileName={state.fileName}
          progress={progress}
          onCancel={restartImport}
        />
      )}
      {state.stage === 'review' && (
        <ReviewStep
          review={state.review}
          progress={progress}
          hasSaveFailed={state.hasSaveFailed}
          onChangeSource={changeSource}
          onConfirm={() => confirmImport(state.review)}
          onChooseAnotherFile={restartImport}
        />
      )}
      {state.stage === 'saving' && (
        <ProgressStep
          title="Looking for recurring debits"
          fileName={state.fileName}
          progress={progress}
        />
      )}
      {state.stage === 'summary' && (
        <SummaryStep plan={state.plan} summary={state.summary} onImportAnother={restartImport} />
      )}
    </Column>
  );
}
