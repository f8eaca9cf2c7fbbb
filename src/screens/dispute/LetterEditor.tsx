import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { AppText } from '../../components/AppText';
import { LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/SectionHeader';
import { colors } from '../../theme/colors';
import { metrics } from '../../theme/metrics';
import { typography } from '../../theme/typography';

interface LetterEditorProps {
  body: string;
  onChangeBody: (body: string) => void;
  /** Given once the letter has been edited. */
  onReset?: () => void;
}

export function LetterEditor({ body, onChangeBody, onReset }: LetterEditorProps): ReactElement {
  return (
    <Section
      title="Your letter"
      accessory={
        onReset ? (
          <LinkButton label="Start over" onPress={onReset} />
        ) : (
          <AppText variant="caption">Tap to edit</AppText>
        )
      }
    >
      <Card style={styles.card}>
        <TextInput
          aria-label="Your letter"
          multiline
          scrollEnabled={false}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={metrics.maxFontScale}
          value={body}
          onChangeText={onChangeBody}

          style={styles.input}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.raised },
  input: {
    ...typography.body,
    color: colors.text,
    padding: 0,
    paddingTop: 0,
    textAlignVertical: 'top',
  },
});
