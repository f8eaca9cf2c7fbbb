import * as MailComposer from 'expo-mail-composer';
import { Linking, Platform } from 'react-native';

import { mailService } from './mailService';

jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  composeAsync: jest.fn(),
  isAvailableAsync: jest.fn(),
}));

const composer = jest.mocked(MailComposer);
const openURL = jest.spyOn(Linking, 'openURL');

const MESSAGE = {
  recipient: 'disputes@bank.example',
  subject: 'Disputed debit order',
  body: 'Please reverse R99.00.\nThank you',
};

beforeEach(() => jest.clearAllMocks());

describe('with a composer', () => {
  beforeEach(() => {
    composer.isAvailableAsync.mockResolvedValue(true);
    composer.composeAsync.mockResolvedValue({ status: 'sent' });
  });

  it('fills in the recipient, subject and body', async () => {
    await mailService.composeMail(MESSAGE);

    expect(composer.composeAsync).toHaveBeenCalledWith({
      recipients: [MESSAGE.recipient],
      subject: MESSAGE.subject,
      body: MESSAGE.body,
    });
  });

  it('leaves the recipients empty when no address is saved', async () => {
    await mailService.composeMail({ ...MESSAGE, recipient: '' });

    expect(composer.composeAsync.mock.lastCall[0].recipients).toEqual([]);
  });

  it.each(
    Platform.select({
      android: [['sent', 'unconfirmed']],
      ios: [
        ['sent', 'sent'],
        ['cancelled', 'cancelled'],
        ['saved', 'cancelled'],
      ],
    }),
  )('reports the status %s as %s', async (status, expectedOutcome) => {
    composer.composeAsync.mockResolvedValue({ status });

    expect(await mailService.composeMail(MESSAGE)).toBe(expectedOutcome);
  });

  it('reports a rejection as unavailable', async () => {
    composer.composeAsync.mockRejectedValue(new Error('Sending failed'));

    expect(await mailService.composeMail(MESSAGE)).toBe('unavailable');
  });
});

describe('without a composer', () => {
  beforeEach(() => {
    composer.isAvailableAsync.mockResolvedValue(false);
    openURL.mockResolvedValue(true);
  });

  async function composeMailtoUrl(overrides) {
    await mailService.composeMail({ ...MESSAGE, ...overrides });
    return new URL(openURL.mock.lastCall[0]);
  }

  it('opens a mailto link', async () => {
    await mailService.composeMail(MESSAGE);

    expect(openURL).toHaveBeenCalledWith(
      'mailto:disputes@bank.example?subject=Disputed%20debit%20order&body=Please%20reverse%20R99.00.%0D%0AThank%20you',
    );
  });

  it('reports an opened link as unconfirmed', async () => {
    expect(await mailService.composeMail(MESSAGE)).toBe('unconfirmed');
  });

  it('reports unavailable when no app opens the link', async () => {
    openURL.mockRejectedValue(new Error('Unable to open URL'));

    expect(await mailService.composeMail(MESSAGE)).toBe('unavailable');
  });

  it.each(['subject', 'body'])('lets no text in the %s add a field', async (fieldName) => {
    const text = 'GYM&bcc=other@mail.example#1';

    const url = await composeMailtoUrl({ [fieldName]: text });

    expect([...url.searchParams.keys()]).toEqual(['subject', 'body']);
    expect(url.searchParams.get(fieldName)).toBe(text);
  });

  it('keeps the subject to one line', async () => {
    const url = await composeMailtoUrl({ subject: 'GYM\r\nBcc: other@mail.example' });

    expect(url.searchParams.get('subject')).toBe('GYM Bcc: other@mail.example');
  });

  it.each([
    'disputes@bank.example,other@mail.example',
    'disputes@bank.example%2Cother@mail.example',
    'disputes@bank.example?cc=other@mail.example',
    'disputes@bank.example\nBcc: other@mail.example',
  ])('drops the recipient %j', async (recipient) => {
    const url = await composeMailtoUrl({ recipient });

    expect(url.href).toMatch(/^mailto:\?subject=/);
  });
});
