import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildEntry, buildPatient, buildTimestamp } from '@tests/factories';
import {
  fillField,
  getButton,
  logWater,
  pickDateTime,
  pressButton,
  pressControl,
  pressElement,
} from '@tests/interactions';
import { advanceTime, renderApp } from '@tests/renderApp';
import { failNextWrite, readStoredEntries, suspendMethod } from '@tests/storage';

const rosa = buildPatient();

async function openQuickAdd(options = {}) {
  const services = await renderApp({ patients: [rosa], ...options });
  await pressButton('Water for Rosa');
  return services;
}

describe('the amount', () => {
  it('logs the preset in two taps', async () => {
    const { storage } = await openQuickAdd();

    await pressButton('Log');

    expect(await readStoredEntries(storage)).toMatchObject([
      { fluidType: 'water', amountMl: 240, offeredMl: null },
    ]);
  });

  it('stores the exact preset when it is shown rounded in oz', async () => {
    const { storage } = await openQuickAdd({ preferences: { displayUnit: 'oz' } });
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('8.1');

    await pressButton('Log');

    expect(await readStoredEntries(storage)).toMatchObject([{ amountMl: 240 }]);
  });

  it('previews the total after a step', async () => {
    await openQuickAdd({ entries: [buildEntry(rosa)] });

    await pressButton('Increase amount');

    expect(screen.getByText('After this drink: 450 / 1,000 ml')).toBeOnTheScreen();
  });

  it('previews going over a limit without blocking Log', async () => {
    await openQuickAdd({ patients: [{ ...rosa, targetType: 'limit', targetMl: 200 }] });

    expect(screen.getByText('40 ml over limit')).toBeOnTheScreen();
    expect(getButton('Log')).toBeEnabled();
  });

  it.each([
    ['12abc', 'Enter only a number, such as 240'],
    ['1e3', 'Enter only a number, such as 240'],
    ['-5', 'Enter the amount without a minus sign'],
    ['0.075', 'Use at most two digits after the decimal mark'],
    ['', 'Enter an amount'],
    ['3001', 'Enter 3,000 ml or less'],
  ])('blocks "%s" with the message "%s"', async (text, expectedMessage) => {
    await openQuickAdd();

    await fillField('Amount', text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getButton('Log')).toBeDisabled();
  });
});

describe('the time', () => {
  it('is taken when Log is pressed', async () => {
    const { storage } = await openQuickAdd();

    await advanceTime(5 * 60_000);
    await pressButton('Log');

    expect(await readStoredEntries(storage)).toMatchObject([
      { loggedAt: expect.stringMatching(/^2027-01-08T14:35.*-05:00$/) },
    ]);
  });

  it('blocks a picked time that is in the future', async () => {
    await openQuickAdd();

    await pickDateTime('Now', buildTimestamp('15:00'));

    expect(screen.getByRole('alert')).toHaveTextContent(/in the future/);
    expect(getButton('Log')).toBeDisabled();
  });

  describe('when 23:40 is picked at 00:10', () => {
    beforeEach(async () => {
      jest.setSystemTime(new Date(buildTimestamp('00:10')));
      await openQuickAdd();
      await pickDateTime('Now', buildTimestamp('23:40'));
    });

    it('says yesterday on the button', () => {
      expect(getButton('Yesterday 11:40 PM')).toBeOnTheScreen();
    });

    it('says yesterday in the toast', async () => {
      await pressButton('Log');

      expect(screen.getByText('240 ml water for Rosa · Yesterday 11:40 PM')).toBeVisible();
    });
  });
});

describe('saving', () => {
  it('plays one haptic tap', async () => {
    const { playHapticTap } = await renderApp({ patients: [rosa] });

    await logWater('Rosa', '100');

    expect(playHapticTap).toHaveBeenCalledTimes(1);
  });

  it('stores one entry when Log is pressed three times on slow storage', async () => {
    const { storage, playHapticTap } = await openQuickAdd();
    const resumeWrites = suspendMethod(storage, 'setMany');
    const logButton = getButton('Log');

    // One act, so that the presses arrive before the render that disables the button.
    await act(async () => {
      fireEvent.press(logButton);
      fireEvent.press(logButton);
      fireEvent.press(logButton);
    });
    resumeWrites();
    await advanceTime();

    expect(await readStoredEntries(storage)).toHaveLength(1);
    expect(playHapticTap).toHaveBeenCalledTimes(1);
  });

  it('stores one entry when a write that was applied but rejected is retried', async () => {
    const { storage } = await openQuickAdd();
    const { setMany } = storage;
    jest.spyOn(storage, 'setMany').mockImplementationOnce(async (values) => {
      await setMany(values);
      throw new Error('Simulated failure after the commit');
    });

    await pressButton('Log');
    await pressButton('Log');

    expect(await readStoredEntries(storage)).toHaveLength(1);
  });

  it('counts the drink once in the preview while the sheet closes', async () => {
    await openQuickAdd();

    fireEvent.press(getButton('Log'));
    await advanceTime(0);

    expect(screen.getByText('After this drink: 240 / 1,000 ml')).toBeOnTheScreen();
  });

  it('keeps the form and its values when the write fails', async () => {
    const { storage } = await renderApp({ patients: [rosa] });
    failNextWrite(storage);

    await logWater('Rosa', '130');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save, try again");
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('130');
  });

  it('stores the entry when Log is pressed again after a failed write', async () => {
    const { storage } = await openQuickAdd();
    failNextWrite(storage);

    await pressButton('Log');
    await pressButton('Log');

    expect(screen.getByLabelText('240 / 1,000 ml, 24%')).toBeVisible();
  });
});

describe('closing', () => {
  it('closes when the scrim is pressed', async () => {
    await openQuickAdd();

    await pressElement(screen.getByTestId('sheet-scrim', { includeHiddenElements: true }));

    expect(screen).toHavePathname('/');
  });

  it('stays open during a save', async () => {
    const { storage } = await openQuickAdd();
    suspendMethod(storage, 'setMany');

    await pressButton('Log');
    await pressButton('Close');

    expect(getButton('Log')).toBeBusy();
  });

  it('keeps a typed note when the caregiver declines to discard it', async () => {
    await openQuickAdd({ confirmAction: async () => false });

    await fillField('Note (optional)', 'coughed');
    await pressButton('Close');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('coughed');
  });

  it('does not ask when the note came from a chip', async () => {
    const { confirmAction } = await openQuickAdd();

    await pressControl('checkbox', 'via straw');
    await pressButton('Close');

    expect(confirmAction).not.toHaveBeenCalled();
  });
});
