import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ListCard } from '../../components/Card';
import { Glow } from '../../components/Glow';
import { EyeIcon, LandmarkIcon, SmartphoneIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { ShieldMark } from '../../components/ShieldMark';
import { IconTile } from '../../components/Tile';
import { colors } from '../../theme/colors';
import { StepHeading } from './StepHeading';

const PROMISES = [
  {
    icon: SmartphoneIcon,
    title: 'Stays on this phone',
    subtitle: 'No sign-in, tracking or internet.',
  },
  { icon: EyeIcon, title: 'Read-only', subtitle: 'It can never pay or move money.' },
  {
    icon: LandmarkIcon,
    title: 'You stay in charge',
    subtitle: 'Disputes go through your own bank.',
  },
];

export function PromiseStep(): ReactElement {
  const { height } = useWindowDimensions();
  const glowSize = Math.min(240, Math.max(96, height - 590));
  return (
    <>
      <Glow color={colors.gold} size={glowSize}>
        <ShieldMark size={Math.max(64, glowSize / 2)} />
      </Glow>
      <StepHeading
        title={'Know every debit\nbefore it goes off'}
        message="Wagter reads your bank statement and keeps watch over your debit orders."
      />
      <ListCard>
        {PROMISES.map(({ icon, ...text }) => (
          <ListRow
            key={text.title}
            {...text}
            leading={<IconTile icon={icon} color={colors.gold} />}
          />
        ))}
      </ListCard>
    </>
  );
}
