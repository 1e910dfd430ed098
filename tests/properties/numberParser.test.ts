import fc from 'fast-check';

import { parseNumber } from '@/domain/numbers';

import { getPropertyOptions } from './options';

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0123456789.,- e'), maxLength: 8 }),
);

/** The only value that text can mean: its digits, scaled by a final mark before at most two. */
function getExpectedValue(text) {
  const decimalCount = text.trim().match(/[.,](\d{0,2})$/)?.[1].length ?? 0;
  return Number(text.replace(/\D/g, '')) / 10 ** decimalCount;
}

it('returns either an error or the value that the text means', () => {
  const property = fc.property(textArbitrary, fc.boolean(), (text, allowsGrouping) => {
    const { value } = parseNumber(text, { allowsGrouping });
    const allowedValues = /^[\d.,]+$/.test(text.trim()) ? [null, getExpectedValue(text)] : [null];
    expect(allowedValues).toContain(value);
  });

  fc.assert(property, getPropertyOptions(5000));
});

it.each(['en-US', 'es-ES', 'de-DE'])('parses every amount as %s formats it', (locale) => {
  const numberFormat = new Intl.NumberFormat(locale);
  const property = fc.property(fc.nat(1_000_000), (hundredths) => {
    const amount = hundredths / 100;
    expect(parseNumber(numberFormat.format(amount), { allowsGrouping: true }).value).toBe(amount);
  });

  fc.assert(property, getPropertyOptions(1000));
});
