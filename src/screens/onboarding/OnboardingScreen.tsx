import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BankList } from '../../components/BankList';
import { Button, IconButton, LinkButton } from '../../components/Button';
import { ChevronLeftIcon } from '../../components/icons';
import { PaydayGrid } from '../../components/PaydayGrid';
import { HeaderlessScreen, ScrollColumn } from '../../components/Screen';
import { RestoreFlow } from '../../components/sheets/RestoreFlow';
import { Column, Row } from '../../components/Stack';
import { DEFAULT_SETTINGS, getBankDefaults } from '../../domain/settings';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useColumnPadding } from '../../hooks/useColumnPadding';
import { useCommit } from '../../hooks/useCommit';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useAppDispatch } from '../../hooks/useStore';
import { requestNotificationPermission } from '../../state/reminderThunks';
import { updateSettings } from '../../state/settingsThunks';
import { colors } from '../../theme/colors';
import { metrics } from '../../theme/metrics';
import { PromiseStep } from './PromiseStep';
import { RemindersStep } from './RemindersStep';
import { StepHeading } from './StepHeading';

const STEPS = ['promise', 'bank', 'payday', 'reminders'] as const;
const COLUMN_MAX_WIDTH = 460;

export function OnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useColumnPadding(COLUMN_MAX_WIDTH);
  const [stepIndex, setStepIndex] = useState(0);
  const [bankId, setBankId] = useState<string | null>(null);
  const [paydayDay, setPaydayDay] = useState(DEFAULT_SETTINGS.paydayDay);
  const step = STEPS[stepIndex];

  const showNextStep = (): void => setStepIndex(stepIndex + 1);
  const showPreviousStep = (): void => setStepIndex(stepIndex - 1);
  useHardwareBack(showPreviousStep, stepIndex > 0);

  const finishOnboarding = (): void =>
    commit(
      updateSettings({
        ...getBankDefaults(bankId ?? DEFAULT_SETTINGS.bankId),
        paydayDay,
        onboarded: true,
      }),
    );

  const permissionRequest = useAsyncAction(async () => {
    await dispatch(requestNotificationPermission());
    finishOnboarding();
  }, 'Couldn’t ask for permission. You can turn reminders on later in Settings.');

  return (
    <HeaderlessScreen>
      <Row style={styles.topBar}>
        {stepIndex > 0 && (
          <IconButton icon={ChevronLeftIcon} accessibilityLabel="Back" onPress={showPreviousStep} />
        )}
      </Row>
      <ScrollColumn key={step} maxWidth={COLUMN_MAX_WIDTH} isCentered>
        {step === 'promise' && <PromiseStep />}
        {step === 'bank' && (
          <>
            <StepHeading
              title="Where do you bank?"
              message="So that your disputes go to the right place."
            />
            <BankList bankId={bankId} onSelectBank={setBankId} />
          </>
        )}
        {step === 'payday' && (
          <>
            <StepHeading
              title="When is payday?"
              message="Unknown debits often start just after payday. Choose the 31st if you’re paid at month-end."
            />
            <PaydayGrid paydayDay={paydayDay} onSelectDay={setPaydayDay} />
          </>
        )}
        {step === 'reminders' && <RemindersStep />}
      </ScrollColumn>

      <Column gap={2} style={{ paddingHorizontal, paddingBottom: insets.bottom + 8 }}>
        <Row
          gap={6}
          justify="center"
          accessible
          aria-label={`Step ${stepIndex + 1} of ${STEPS.length}`}
          style={styles.dots}
        >
          {STEPS.map((name) => (
            <View key={name} style={[styles.dot, name === step && styles.currentDot]} />
          ))}
        </Row>
        {step === 'promise' && (
          <>
            <Button label="Get started" onPress={showNextStep} />
            <RestoreFlow
              renderTrigger={(startRestore, isBusy) => (
                <LinkButton
                  label={isBusy ? 'Opening the export…' : 'Restore from an export'}
                  onPress={startRestore}
                />
              )}
            />
          </>
        )}
        {(step === 'bank' || step === 'payday') && (
          <Button
            label="Continue"
            isDisabled={bankId === null}
            onPress={showNextStep}
            style={styles.onlyButton}
          />
        )}
        {step === 'reminders' && (
          <>
            <Button
              label="Turn on reminders"
              isBusy={permissionRequest.isRunning}
              onPress={() => permissionRequest.run()}
            />
            <LinkButton label="Not now" onPress={finishOnboarding} />
          </>
        )}
      </Column>
    </HeaderlessScreen>
  );
}

const styles = StyleSheet.create({
  topBar: { minHeight: metrics.touchTarget, paddingHorizontal: 6 },
  dots: { paddingTop: 10, paddingBottom: 14 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.textDisabled },
  currentDot: { width: 20, backgroundColor: colors.gold },
  onlyButton: { marginBottom: 8 },
});
