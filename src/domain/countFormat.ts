/** Formats as "1,204". */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function pluralize(count: number, singularNoun: string): string {
  return count === 1 ? singularNoun : `${singularNoun}s`;
}

/** Formats as "1 row" or "1,204 rows". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${pluralize(count, singularNoun)}`;
}
