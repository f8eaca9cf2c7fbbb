import { splitCharges, type Charges } from './series';

export function splitByAmount(charges: Charges): Charges[] {
  return splitCharges(charges, (charge) => charge.amountCents);
}

/** Splits `charges` wherever their sorted amounts differ by more than the fraction `tolerance`. */
export function splitIntoPriceBands(charges: Charges, tolerance: number): Charges[] {
  const magnitudes = Float64Array.from(charges, (charge) => -charge.amountCents).sort();
  const bandIndexByMagnitude = new Map<number, number>();
  let bandIndex = 0;
  let previousMagnitude = 0;
  for (const magnitude of magnitudes) {
    if (magnitude * (1 - tolerance) > previousMagnitude) bandIndex += 1;
    bandIndexByMagnitude.set(magnitude, bandIndex);
    previousMagnitude = magnitude;
  }
  return splitCharges(charges, (charge) => bandIndexByMagnitude.get(-charge.amountCents));
}
