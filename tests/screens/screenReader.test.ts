import { screen } from '@testing-library/react-native';
import { buildPatient } from '@tests/factories';
import { fillField, getButton, logWater, pressButton } from '@tests/interactions';
import { advanceTime, renderApp } from '@tests/renderApp';
import { AccessibilityInfo } from 'react-native';

const patients = [buildPatient()];

it('announces a logged drink', async () => {
  await renderApp({ patients });

  await logWater('Rosa', '100');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('100 ml water for Rosa');
});

it('announces a validation error', async () => {
  await renderApp({ patients });
  await pressButton('Water for Rosa');

  await fillField('Amount', '');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter an amount');
});

it('keeps Undo available for longer while a screen reader is on', async () => {
  await renderApp({ patients, isScreenReaderEnabled: async () => true });
  await logWater('Rosa', '100');

  await advanceTime(25_000);

  expect(getButton('Undo')).toBeVisible();
});

it('moves the focus into a sheet', async () => {
  const { moveAccessibilityFocus } = await renderApp({ patients });

  await pressButton('Water for Rosa');

  expect(moveAccessibilityFocus).toHaveBeenCalledTimes(1);
});

it('hides the screen behind a sheet', async () => {
  await renderApp({ patients });

  await pressButton('Water for Rosa');

  expect(screen.queryByRole('button', { name: 'Tea for Rosa' })).toBeNull();
});
