import {
  createDrinkDraft,
  selectFraction,
  setAmount,
  toggleDeclined,
  validateDrinkDraft,
} from '../drinkDraft';

const context = { unit: 'ml', presetMl: 240, declinedPhrase: 'declined' };
const fullDraft = createDrinkDraft({ amountMl: 240, offeredMl: null, note: '' });
const halfDraft = createDrinkDraft({ amountMl: 120, offeredMl: 240, note: '' });

function typeAmount(draft, text, unit = 'ml') {
  return setAmount(draft, { kind: 'typed', text }, { ...context, unit });
}

function getDrink(draft) {
  return validateDrinkDraft(draft, 'ml').drink;
}

describe('fractions', () => {
  it('takes 2 oz as a quarter of a typed 8 oz', () => {
    const draft = selectFraction(typeAmount(fullDraft, '8', 'oz'), 0.25, {
      ...context,
      unit: 'oz',
    });

    expect(getDrink(draft)).toMatchObject({ amountMl: 59.147, offeredMl: 236.588 });
  });

  it('applies a second fraction to the offered amount', () => {
    expect(getDrink(selectFraction(halfDraft, 0.75, context))).toMatchObject({
      amountMl: 180,
      offeredMl: 240,
    });
  });

  it('offers the preset when the field is 0', () => {
    expect(getDrink(selectFraction(typeAmount(fullDraft, '0'), 0.5, context))).toMatchObject({
      amountMl: 120,
      offeredMl: 240,
    });
  });

  it('clears the offered amount on All', () => {
    expect(getDrink(selectFraction(halfDraft, 1, context))).toMatchObject({
      amountMl: 240,
      offeredMl: null,
    });
  });
});

describe('typing', () => {
  it('does not record an offered amount by itself', () => {
    expect(typeAmount(fullDraft, '100').offeredMl).toBeNull();
  });

  it.each([
    ['239', 'ml', 240],
    ['240', 'ml', null],
    ['300', 'ml', null],
    ['8.1', 'oz', null],
  ])('"%s" %s of 240 ml leaves offeredMl as %j', (text, unit, expectedOfferedMl) => {
    expect(typeAmount(halfDraft, text, unit).offeredMl).toBe(expectedOfferedMl);
  });
});

describe('the declined chip', () => {
  it('sets the amount to 0 and keeps typed text', () => {
    expect(getDrink(toggleDeclined({ ...fullDraft, note: 'asleep' }, context))).toEqual({
      amountMl: 0,
      offeredMl: 240,
      note: 'asleep, declined',
    });
  });

  it.each([
    ['full', fullDraft],
    ['half', halfDraft],
  ])('restores a %s drink when it is deselected', (_, draft) => {
    expect(toggleDeclined(toggleDeclined(draft, context), context)).toEqual(draft);
  });

  it('is deselected when the field is cleared and a higher amount is typed', () => {
    const draft = typeAmount(typeAmount(toggleDeclined(fullDraft, context), ''), '30');

    expect(getDrink(draft)).toEqual({ amountMl: 30, offeredMl: 240, note: '' });
  });
});

describe('the note', () => {
  it('counts as empty when it has only spaces', () => {
    expect(validateDrinkDraft({ ...typeAmount(fullDraft, '0'), note: '  ' }, 'ml').noteError).toBe(
      'required',
    );
  });

  it.each([
    [200, null],
    [201, 'tooLong'],
  ])('of %d characters gives the error %j', (length, expectedError) => {
    expect(validateDrinkDraft({ ...fullDraft, note: 'x'.repeat(length) }, 'ml').noteError).toBe(
      expectedError,
    );
  });
});

it('keeps a typed "declined" when an amount above 0 is cleared and retyped', () => {
  const draft = typeAmount(typeAmount({ ...fullDraft, note: 'declined a second cup' }, ''), '200');

  expect(draft.note).toBe('declined a second cup');
});
