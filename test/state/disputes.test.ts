import { setDebitState } from '../../src/state/debitThunks';
import { markDisputeSent, saveDisputeDraft, withdrawDispute } from '../../src/state/disputeThunks';
import { undoImport } from '../../src/state/importThunks';
import { createDraft } from '../disputeDrafts';
import { GYM_STATEMENT } from '../statementSamples';
import { createTestAccount } from '../testAccount';

async function createDisputedAccount() {
  const account = await createTestAccount(GYM_STATEMENT);
  account.dispatch(markDisputeSent(createDraft(account.getSnapshot())));
  return account;
}

test('a draft leaves the debit active', async () => {
  const account = await createTestAccount(GYM_STATEMENT);
  account.dispatch(saveDisputeDraft(createDraft(account.getSnapshot())));
  expect(account.readTables()).toMatchObject({
    disputes: [{ sent: false }],
    recurringDebits: [{ state: 'active' }],
  });
});

test('sending replaces the draft', async () => {
  const account = await createTestAccount(GYM_STATEMENT);
  const draft = createDraft(account.getSnapshot());
  account.dispatch(saveDisputeDraft(draft));
  account.dispatch(markDisputeSent(draft));
  expect(account.getSnapshot().disputes).toMatchObject([{ sent: true }]);
});

test('a dispute and its letter survive a re-import', async () => {
  const account = await createDisputedAccount();
  const { disputes } = account.getSnapshot();
  await account.importStatement(GYM_STATEMENT);
  expect(account.getSnapshot()).toMatchObject({ disputes, debits: [{ state: 'disputed' }] });
});

test('a dispute and its letter survive an undone import', async () => {
  const account = await createDisputedAccount();
  const [dispute] = account.getSnapshot().disputes;
  await account.dispatch(undoImport(account.getSnapshot().imports[0].id, () => undefined));
  expect(account.getSnapshot().disputes).toEqual([{ ...dispute, transactionId: null }]);
});

test('withdrawing makes the debit active and keeps the letter', async () => {
  const account = await createDisputedAccount();
  account.dispatch(withdrawDispute(account.getSnapshot().disputes[0]));
  expect(account.getSnapshot()).toMatchObject({
    debits: [{ state: 'active' }],
    disputes: [{ body: 'Please reverse it.' }],
  });
});

test.each(['locked', 'cancelled'])(
  'withdrawing returns a %s debit to that state, with its date',
  async (state) => {
    const account = await createTestAccount(GYM_STATEMENT);
    account.dispatch(setDebitState(account.getDebit().id, state));
    const expectedDebit = account.getDebit();
    account.services.now = new Date(2027, 0, 12);
    account.dispatch(markDisputeSent(createDraft(account.getSnapshot())));
    account.dispatch(markDisputeSent(createDraft(account.getSnapshot())));

    account.getSnapshot().disputes.forEach((dispute) => account.dispatch(withdrawDispute(dispute)));

    expect(account.getDebit()).toEqual(expectedDebit);
  },
);

test('withdrawing one of two disputes leaves the debit disputed', async () => {
  const account = await createDisputedAccount();
  account.dispatch(markDisputeSent(createDraft(account.getSnapshot())));
  account.dispatch(withdrawDispute(account.getSnapshot().disputes[0]));
  expect(account.getDebit().state).toBe('disputed');
});
