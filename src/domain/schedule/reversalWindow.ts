/** A bank reverses a debit order for this many days after the charge. */
export const REVERSAL_WINDOW_DAYS = 60;
