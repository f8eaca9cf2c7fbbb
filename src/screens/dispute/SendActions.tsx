import { useState, type ReactElement } from 'react';

import { Button, LinkButton } from '../../components/Button';
import { CopyIcon, MailIcon, ShareIcon } from '../../components/icons';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { DisputesEmailSheet } from '../../components/sheets/DisputesEmailSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { Row } from '../../components/Stack';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectSettings } from '../../state/selectors';

interface SendActionsProps {
  subject: string;
  body: string;
  /** Called only when the composer reports `sent`, or the user confirms. */
  onSent: () => void;
}

export function SendActions({ subject, body, onSent }: SendActionsProps): ReactElement {
  const { mail, device } = useServices();
  const { disputesEmail, isDisputesEmailConfirmed } = useAppSelector(selectSettings);
  const [sheetName, setSheetName] = useState<'address' | 'noMail' | 'copied' | 'handedOver' | null>(
    null,
  );
  const closeSheet = (): void => setSheetName(null);
  const recipientText = disputesEmail || 'your bank';

  const composing = useAsyncAction(async (recipient: string) => {
    closeSheet();
    const outcome = await mail.composeMail({ recipient, subject, body });
    if (outcome === 'sent') onSent();
    if (outcome === 'unconfirmed') setSheetName('handedOver');
    if (outcome === 'unavailable') setSheetName('noMail');
  }, 'Couldn’t open Mail. Copy or share the letter instead.');

  const copying = useAsyncAction(async () => {
    await device.copyText(body);
    setSheetName('copied');
  }, 'Couldn’t copy the letter.');

  const sharing = useAsyncAction(async () => {
    await device.shareText(body);
    setSheetName('handedOver');
  }, 'Couldn’t share the letter.');

  const openMail = (): void =>
    isDisputesEmailConfirmed ? composing.run(disputesEmail) : setSheetName('address');

  const confirmSent = (): void => {
    closeSheet();
    onSent();
  };

  return (
    <>
      <Button label="Open in Mail" icon={MailIcon} onPress={openMail} />
      <Row gap={32} justify="center" rowGap={0} wrap style={{ marginBottom: -8 }}>
        <LinkButton label="Copy letter" icon={CopyIcon} onPress={() => copying.run()} />
        <LinkButton label="Share" icon={ShareIcon} onPress={() => sharing.run()} />
      </Row>

      {sheetName === 'address' && (
        <DisputesEmailSheet
          submitLabel="Use this address"
          onSaved={composing.run}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'noMail' && (
        <Sheet
          title="No mail account on this phone"
          message={`Copy or share the letter, and send it to ${recipientText} another way.`}
          onClose={closeSheet}
        >
          <Button label="Copy letter" icon={CopyIcon} onPress={() => copying.run()} />
          <Button
            label="Share"
            icon={ShareIcon}
            variant="secondary"
            onPress={() => sharing.run()}
          />
        </Sheet>
      )}
      {(sheetName === 'copied' || sheetName === 'handedOver') && (
        <ConfirmSheet
          title={sheetName === 'copied' ? 'Letter copied' : 'Did you send it?'}
          message={
            sheetName === 'copied'
              ? `Paste it into a message to ${recipientText}, then tell Wagter here once it’s sent.`
              : 'Wagter can’t see whether the letter went. The debit is marked as disputed only when you say so.'
          }
          confirmLabel="Yes, I sent it"
          onConfirm={confirmSent}
          declineLabel="Not yet"
          onClose={closeSheet}
        />
      )}
    </>
  );
}
