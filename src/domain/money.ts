/** Formats the magnitude of `amountCents` as "R1,450.00". `Intl` would write "R 1 450,00". */
export function formatRand(amountCents: number): string {
  const digits = String(Math.abs(amountCents)).padStart(3, '0');
  const groupedRand = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  return `R${groupedRand}.${digits.slice(-2)}`;
}

/** Formats as "−R412.50" for an outflow and "+R349.00" for an inflow. */
export function formatSignedRand(amountCents: number): string {
  return `${amountCents < 0 ? '−' : '+'}${formatRand(amountCents)}`;
}
