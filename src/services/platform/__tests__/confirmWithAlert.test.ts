import { Alert } from 'react-native';

import { confirmWithAlert } from '../confirmWithAlert';

const confirmation = {
  title: 'Delete Rosa?',
  message: '',
  confirmLabel: 'Delete',
  cancelLabel: 'Cancel',
};

it.each([
  ['destructive', true],
  ['cancel', false],
])('resolves the %s button to %s', async (style, expectedResult) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find((button) => button.style === style).onPress(),
    );

  expect(await confirmWithAlert(confirmation)).toBe(expectedResult);
});

it('resolves to false when the alert is dismissed', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, _buttons, options) => options.onDismiss());

  expect(await confirmWithAlert(confirmation)).toBe(false);
});
