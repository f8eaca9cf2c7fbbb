import * as MailComposer from 'expo-mail-composer';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import type { MailMessage, MailOutcome, MailService } from '../types';

interface MailDraft {
  recipients: string[];
  subject: string;
  body: string;
}

export const mailService: MailService = { composeMail };

async function composeMail(message: MailMessage): Promise<MailOutcome> {
  const draft = toMailDraft(message);
  try {
    // iOS reports the composer unavailable without an Apple Mail account, even with Gmail installed.
    const isComposerAvailable = await MailComposer.isAvailableAsync();
    return await (isComposerAvailable ? openComposer(draft) : openMailtoUrl(draft));
  } catch {
    return 'unavailable';
  }
}

/** Keeps `recipient` only if it is exactly one address, and keeps `subject` to one header line. */
function toMailDraft({ recipient, subject, body }: MailMessage): MailDraft {
  return {
    recipients: z.email().safeParse(recipient).success ? [recipient] : [],
    subject: subject.replace(/\s+/g, ' '),
    body,
  };
}

async function openComposer(draft: MailDraft): Promise<MailOutcome> {
  const { status } = await MailComposer.composeAsync(draft);
  // Android's composer reports `sent` even when the user cancels.
  if (Platform.OS === 'android') return 'unconfirmed';
  return status === MailComposer.MailComposerStatus.SENT ? 'sent' : 'cancelled';
}

/** Rejects when no app handles `mailto:`. RFC 6068 requires CRLF line breaks in the body. */
async function openMailtoUrl({ recipients, subject, body }: MailDraft): Promise<MailOutcome> {
  const encodedSubject = encodeURIComponent(subject);
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
  await Linking.openURL(
    `mailto:${recipients.join()}?subject=${encodedSubject}&body=${encodedBody}`,
  );
  return 'unconfirmed';
}
