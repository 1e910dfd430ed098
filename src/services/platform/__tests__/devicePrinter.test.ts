import { printAsync } from 'expo-print';

import { printHtml } from '../devicePrinter';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

it('passes the margins that iOS needs', async () => {
  await printHtml('<p>chart</p>');

  expect(printAsync).toHaveBeenCalledWith({
    html: '<p>chart</p>',
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

it('resolves when the dialog is cancelled', async () => {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(printHtml('')).resolves.toBeUndefined();
});

it('rejects on any other error', async () => {
  printAsync.mockRejectedValueOnce(new Error('Simulated failure'));

  await expect(printHtml('')).rejects.toThrow('Simulated failure');
});
