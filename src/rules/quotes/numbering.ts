/** A serial is a quote number as one integer, so that 10000 sorts after 9999. */
export const SERIALS_PER_YEAR = 10 ** 9;

/** "Q-2027-0003" */
export function numberOfSerial(serial: number): string {
  const sequence = String(serial % SERIALS_PER_YEAR).padStart(4, '0');
  return `Q-${Math.floor(serial / SERIALS_PER_YEAR)}-${sequence}`;
}

export function serialOfNumber(number: string): number {
  const [, year, sequence] = number.split('-');
  return Number(year) * SERIALS_PER_YEAR + Number(sequence);
}
