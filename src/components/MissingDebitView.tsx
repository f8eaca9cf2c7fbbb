import type { ReactElement } from 'react';

import { colors } from '../theme/colors';
import { SearchCheckIcon } from './icons';
import { GlowingIcon, MessageView } from './MessageView';
import { ScrollColumn } from './Screen';

/** Takes the place of a screen whose debit was deleted, merged or removed with its import. */
export function MissingDebitView(): ReactElement {
  return (
    <ScrollColumn isCentered>
      <MessageView
        picture={<GlowingIcon icon={SearchCheckIcon} color={colors.link} />}
        title="No longer on your watchlist"
        message="Go back to see your other debits."
      />
    </ScrollColumn>
  );
}
