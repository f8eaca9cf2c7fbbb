import { accountNumberSchema, disputesEmailSchema, holderNameSchema } from './inputSchemas';

test.each([
  '',
  'care',
  'a@bank.example,b@bank.example',
  'a@bank.example?bcc=b@bank.example',
  'a@bank.example\nBcc: b@bank.example',
])('the disputes email refuses %j', (text) => {
  expect(disputesEmailSchema.safeParse(text).success).toBe(false);
});

test('the disputes email is trimmed', () => {
  expect(disputesEmailSchema.parse(' care@bank.example ')).toBe('care@bank.example');
});

test.each([
  ['6200 000-0001', '62000000001'],
  ['', ''],
])('the account number %j is saved as %j', (text, expectedDigits) => {
  expect(accountNumberSchema.parse(text)).toBe(expectedDigits);
});

test('a card number is refused as an account number', () => {
  expect(accountNumberSchema.safeParse('4111 1111 1111 1111').error.issues[0].message).toMatch(
    /card number/,
  );
});

test('a blank holder name is refused', () => {
  expect(holderNameSchema.safeParse('  ').success).toBe(false);
});
