import type { FlagType } from '../domain/flags/types';
import { colors } from '../theme/colors';
import {
  BanIcon,
  CalendarClockIcon,
  CirclePauseIcon,
  CopyIcon,
  FlagIcon,
  TrendingUpIcon,
  Undo2Icon,
  type LucideIcon,
} from './icons';

export const FLAG_PRESENTATIONS: Record<FlagType, { icon: LucideIcon; color: string }> = {
  naedo: { icon: FlagIcon, color: colors.flag },
  mobisub: { icon: FlagIcon, color: colors.flag },
  postPaydayFirst: { icon: FlagIcon, color: colors.flag },
  drift: { icon: FlagIcon, color: colors.flag },
  annualRenewal: { icon: CalendarClockIcon, color: colors.flag },
  doubleCharge: { icon: CopyIcon, color: colors.danger },
  chargedAfterCancel: { icon: BanIcon, color: colors.danger },
  returnedCharge: { icon: Undo2Icon, color: colors.danger },
  priceChange: { icon: TrendingUpIcon, color: colors.link },
  inactiveSeries: { icon: CirclePauseIcon, color: colors.textSecondary },
};
