import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { colors } from '../theme/colors';
import { ControlRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <ControlRow label={label}>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        thumbColor={colors.text}
        trackColor={{ false: colors.textDisabled, true: colors.action }}
        style={{ alignSelf: 'center' }}
      />
    </ControlRow>
  );
}
