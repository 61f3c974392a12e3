import Big from 'big.js';

export type Decimal = Big;
export type DecimalLike = Big | string | number;

export const QUANTITY_PLACES = 3;
export const PRICE_PLACES = 4;
export const MAX_MINOR_UNIT = 3;

export function decimal(value: DecimalLike): Decimal {
  return new Big(value);
}

export function sum(values: readonly DecimalLike[]): Decimal {
  return values.reduce<Decimal>((total, value) => total.plus(value), new Big(0));
}

const PLAIN_DECIMAL = /^(0|-?[1-9]\d*)(?:\.(\d*?)0*)?$/;

/** Fixed places, rounded half up, and never "-0.00". */
export function fixed(value: DecimalLike, places: number): string {
  // A reply holds hundreds of amounts that need no rounding, and so no arithmetic.
  const [, whole, fraction = ''] = (typeof value === 'string' && PLAIN_DECIMAL.exec(value)) || [];
  if (whole && fraction.length <= places) {
    return places === 0 ? whole : `${whole}.${fraction.padEnd(places, '0')}`;
  }
  return new Big(value).round(places, Big.roundHalfUp).toFixed(places);
}

/** Quantity × price in whole minor units. A total is the sum of these, never rounded again. */
export function lineValue(qty: DecimalLike, price: DecimalLike, minorUnit: number): Decimal {
  return new Big(qty).times(price).round(minorUnit, Big.roundHalfUp);
}

/** Null where the whole is zero, which has no percentage. */
export function percentOf(part: DecimalLike, whole: DecimalLike): string | null {
  const divisor = new Big(whole);
  return divisor.eq(0) ? null : new Big(part).times(100).div(divisor).round(2).toFixed();
}

/** A unit price shows the currency's places, and more only where it has them. */
export function priceText(value: DecimalLike, minorUnit: number): string {
  const price = new Big(value);
  return price.round(minorUnit).eq(price) ? price.toFixed(minorUnit) : price.toFixed();
}
