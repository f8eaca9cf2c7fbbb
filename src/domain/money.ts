import { formatInteger } from './countFormat';

/** Formats the magnitude of `amountCents` as "R1,450.00". `Intl` would write "R 1 450,00". */
export function formatRand(amountCents: number): string {
  const magnitude = Math.abs(amountCents);
  const centsText = String(magnitude % 100).padStart(2, '0');
  return `R${formatInteger(Math.floor(magnitude / 100))}.${centsText}`;
}

/** Formats as "−R412.50" for an outflow and "+R349.00" for an inflow. */
export function formatSignedRand(amountCents: number): string {
  return `${amountCents < 0 ? '−' : '+'}${formatRand(amountCents)}`;
}
