const DECIMAL_PATTERN = /^(-?)(\d+)(?:\.(\d+))?$/;

/** Divides `decimal` by 10^`exponent` and rounds half away from zero to `scale` decimal places. */
export function roundDecimal(decimal: string, scale: number, exponent = 0): string {
  const match = DECIMAL_PATTERN.exec(decimal);
  if (!match) throw new RangeError(`decimal must be in plain notation, got "${decimal}"`);
  const [, sign, integer, fraction = ""] = match;

  const dividend = BigInt(`${integer}${fraction}`) * 10n ** BigInt(scale);
  const divisor = 10n ** BigInt(fraction.length + exponent);
  const quotient = (dividend + divisor / 2n) / divisor;

  const digits = quotient.toString().padStart(scale + 1, "0");
  const magnitude = scale === 0 ? digits : `${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
  return quotient === 0n ? magnitude : `${sign}${magnitude}`;
}

/** Groups the integer digits of `decimal` the Indian way: three, then twos. */
export function groupDigits(decimal: string): string {
  return decimal.replace(/\d+/, (integer) => integer.replace(/\B(?=(\d{2})*\d{3}$)/g, ","));
}
