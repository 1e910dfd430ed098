import { calculateTotalMl } from '../entries';
import { calculatePercent, calculateProgress, getZone } from '../progress';
import { convertToMl } from '../volume';

it.each([
  [145, 1000, 15],
  [177.441, 1419.528, 13],
  [1050, 1000, 105],
])('calculates %d of %d ml as %d percent', (totalMl, targetMl, expectedPercent) => {
  expect(calculatePercent(totalMl, targetMl)).toBe(expectedPercent);
});

it.each([
  [24, 'red'],
  [25, 'amber'],
  [74, 'amber'],
  [75, 'green'],
  [99, 'green'],
  [100, 'aqua'],
])('assigns %d percent to the %s zone', (percent, expectedZone) => {
  expect(getZone(percent)).toBe(expectedZone);
});

describe('a goal', () => {
  const goal = { targetMl: 1500, targetType: 'goal' };

  it('states the amount to go', () => {
    expect(calculateProgress(goal, 660, 'ml').balance).toEqual({ kind: 'toGo', amountMl: 840 });
  });

  it('is reached when the percent rounds to 100', () => {
    expect(calculateProgress(goal, 1495, 'ml')).toMatchObject({ tone: 'aqua', balance: null });
  });
});

describe('a limit', () => {
  const limit = { targetMl: 750, targetType: 'limit' };

  it('is neutral when nothing has been taken', () => {
    expect(calculateProgress(limit, 0, 'ml').tone).toBe('neutral');
  });

  it('is exceeded by 1 ml although the percent rounds to 100', () => {
    expect(calculateProgress(limit, 751, 'ml')).toMatchObject({
      percent: 100,
      tone: 'red',
      balance: { kind: 'overLimit', amountMl: 1 },
    });
  });

  it.each(['oz', 'ml'])(
    'is neither left nor over after 14 × 6 oz against 84 oz, shown in %s',
    (unit) => {
      const totalMl = calculateTotalMl(Array(14).fill({ amountMl: convertToMl(6, 'oz') }));

      const progress = calculateProgress(
        { ...limit, targetMl: convertToMl(84, 'oz') },
        totalMl,
        unit,
      );

      expect(progress).toMatchObject({
        percent: 100,
        tone: 'neutral',
        balance: { kind: 'atLimit' },
      });
    },
  );
});
