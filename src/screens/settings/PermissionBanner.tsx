import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { BellIcon, BellOffIcon } from '../../components/icons';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { requestNotificationPermission } from '../../state/reminderThunks';
import { selectSettings } from '../../state/selectors';
import { colors } from '../../theme/colors';

const FAILURE_MESSAGE = 'Allow notifications for Wagter in your phone’s settings.';

export function PermissionBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const { notificationsEnabled } = useAppSelector(selectSettings);
  const permission = useAppSelector((state) => state.notificationPermission);
  const requesting = useAsyncAction(
    () => dispatch(requestNotificationPermission()),
    FAILURE_MESSAGE,
  );
  const openingSettings = useAsyncAction(() => device.openSystemSettings(), FAILURE_MESSAGE);

  if (!notificationsEnabled) return null;
  if (permission === 'blocked') {
    return (
      <Banner
        icon={BellOffIcon}
        color={colors.flag}
        title="Reminders are blocked"
        message="Allow notifications for Wagter."
        action={{ label: 'Open settings', onPress: () => openingSettings.run() }}
      />
    );
  }
  if (permission === 'requestable') {
    return (
      <Banner
        icon={BellIcon}
        color={colors.flag}
        title="Reminders need permission"
        message="Allow notifications to hear about a debit on the morning it’s due."
        action={{ label: 'Allow', onPress: () => requesting.run() }}
      />
    );
  }
  return null;
}
