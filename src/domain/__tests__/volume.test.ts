import { convertToDisplayAmount, parsePositiveVolume, parseVolume, stepVolume } from '../volume';

describe('parseVolume', () => {
  it.each([
    ['24', 'oz', 709.764],
    ['2,5', 'oz', 73.93375],
    ['8.', 'oz', 236.588],
    ['.5', 'oz', 14.78675],
    [' 240 ', 'ml', 240],
    ['0240', 'ml', 240],
    ['1,500', 'ml', 1500],
    ['1.500', 'ml', 1500],
    ['1,50', 'ml', 1.5],
    ['1,500.5', 'ml', 1500.5],
    ['3000', 'ml', 3000],
  ])('parses "%s" %s as %d ml', (text, unit, expectedMl) => {
    expect(parseVolume({ kind: 'typed', text }, unit, 3000).value).toBe(expectedMl);
  });

  it.each([
    ['  ', 'ml', 'empty'],
    ['12abc', 'ml', 'notNumeric'],
    ['1e3', 'ml', 'notNumeric'],
    ['.', 'ml', 'notNumeric'],
    ['1,500,5', 'ml', 'notNumeric'],
    ['-5', 'ml', 'negative'],
    ['0.075', 'ml', 'tooManyDecimals'],
    ['4.125', 'oz', 'tooManyDecimals'],
    ['0.25', 'ml', 'tooSmall'],
    ['101.5', 'oz', 'tooLarge'],
  ])('rejects "%s" %s as %s', (text, unit, expectedError) => {
    expect(parseVolume({ kind: 'typed', text }, unit, 3000).error).toBe(expectedError);
  });
});

it('rejects 0 where a volume must be positive', () => {
  expect(parsePositiveVolume({ kind: 'typed', text: '0,0' }, 'ml', 3000).error).toBe('zero');
});

it.each([
  [709.764, 'ml', 710],
  [62.5, 'ml', 63],
  [120, 'oz', 4.1],
])('displays %d ml in %s as %d', (amountMl, unit, expectedAmount) => {
  expect(convertToDisplayAmount(amountMl, unit)).toBe(expectedAmount);
});

it.each([
  ['240', 'ml', 1, 250],
  ['125', 'ml', 1, 130],
  ['125', 'ml', -1, 120],
  ['0', 'ml', -1, 0],
  ['3000', 'ml', 1, 3000],
  ['abc', 'ml', 1, 10],
  ['8.1', 'oz', 1, 8.5],
  ['8.1', 'oz', -1, 8],
])('steps "%s" %s in direction %d to %d', (text, unit, direction, expectedAmount) => {
  const { amountMl } = stepVolume({ kind: 'typed', text }, unit, direction);

  expect(convertToDisplayAmount(amountMl, unit)).toBe(expectedAmount);
});
