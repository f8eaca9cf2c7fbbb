import { z } from 'zod';

import { maskCardNumbers } from './cardNumber';

const MAX_NAME_LENGTH = 60;

const createNameSchema = (emptyMessage: string): z.ZodString =>
  z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

export const holderNameSchema = createNameSchema('Enter your name as it is on the account.');

export const merchantNameSchema = createNameSchema('Enter a name for this debit.');

export const accountNumberSchema = z
  .string()
  .transform((text) => text.replace(/[\s-]/g, ''))
  .refine(
    (digits) => maskCardNumbers(digits) === digits,
    'That looks like a card number. Use your account number.',
  )
  .refine((digits) => /^(\d{6,13})?$/.test(digits), 'An account number has 6 to 13 digits.');

export const disputesEmailSchema = z
  .string()
  .trim()
  .pipe(z.email('Enter one email address, like disputes@bank.co.za.'));

export const paydayDaySchema = z.int().min(1).max(31);

export const reminderTimeSchema = z.iso.time({ precision: -1 });

export const deleteConfirmationSchema = z
  .string()
  .trim()
  .pipe(z.literal('DELETE', 'Type DELETE in capital letters.'));
