import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, LinkButton } from '../../components/Button';
import { CsvInstructions } from '../../components/CsvInstructions';
import { Glow } from '../../components/Glow';
import { FileUpIcon, SearchCheckIcon } from '../../components/icons';
import { GlowingIcon, MessageView } from '../../components/MessageView';
import { Sheet } from '../../components/sheets/Sheet';
import { Column, Row } from '../../components/Stack';
import { getBankLabel } from '../../domain/banks';
import { useAppSelector } from '../../hooks/useStore';
import { selectBank } from '../../state/selectors';
import { applyOpacity, colors } from '../../theme/colors';

/** On a shorter window, the picture would push the Import button out of view. */
const MIN_HEIGHT_FOR_PICTURE = 700;

export function NoDebitsView({ hasStatements }: { hasStatements: boolean }): ReactElement {
  const navigation = useNavigation();
  const bank = useAppSelector(selectBank);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const { height } = useWindowDimensions();
  const helpTitle = `How to get a CSV from ${getBankLabel(bank)}`;
  const content = hasStatements
    ? {
        picture: <GlowingIcon icon={SearchCheckIcon} color={colors.link} />,
        title: 'No recurring debits found',
        message:
          'A debit has to appear at least twice. Import a longer statement: three months or more works best.',
      }
    : {
        picture: <PlaceholderRows />,
        title: 'Import a statement to find recurring debits',
        message: 'Three months or more works best. The file never leaves your phone.',
      };
  return (
    <MessageView {...content} picture={height >= MIN_HEIGHT_FOR_PICTURE && content.picture}>
      <Button label="Import" icon={FileUpIcon} onPress={() => navigation.navigate('Import')} />
      <LinkButton label={helpTitle} onPress={() => setIsHelpOpen(true)} />
      {isHelpOpen && (
        <Sheet title={helpTitle} onClose={() => setIsHelpOpen(false)}>
          <CsvInstructions />
        </Sheet>
      )}
    </MessageView>
  );
}

function PlaceholderRows(): ReactElement {
  return (
    <Glow color={colors.action} size={190}>
      <Column gap={7} align="center">
        {[0, 1, 2].map((index) => (
          <Row
            key={index}
            gap={9}
            style={[styles.row, { width: 190 - index * 20, opacity: 1 - index * 0.3 }]}
          >
            <View style={styles.tile} />
            <View style={[styles.bar, styles.nameBar]} />
            <View style={styles.bar} />
          </Row>
        ))}
      </Column>
    </Glow>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: 9,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tile: {
    width: 22,
    height: 22,
    borderRadius: 7,
    backgroundColor: applyOpacity(colors.gold, 0.25),
  },
  bar: { width: 30, height: 7, borderRadius: 4, backgroundColor: colors.gold },
  nameBar: { flex: 1, backgroundColor: colors.chartBar },
});
