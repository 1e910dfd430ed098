import { screen } from '@testing-library/react-native';
import { buildPatient } from '@tests/factories';
import { logWater, openTab, pressButton, pressControl } from '@tests/interactions';
import { renderApp } from '@tests/renderApp';

describe('check 12, offline use', () => {
  it('logs, prints, schedules and backs up while the network APIs throw', async () => {
    const { notifier, printHtml, savedFiles } = await renderApp({ patients: [buildPatient()] });

    await logWater('Rosa', '300');
    await pressButton(/^Rosa,/);
    await pressButton('Fluid chart');
    await pressButton('Print');
    await pressButton('Save CSV');
    await pressButton('Back');
    await pressButton('Back');
    await openTab('Settings');
    await pressControl('switch', 'Reminders');
    await pressButton(/^Back up/);
    await pressButton('Save backup');

    expect(screen.getByText('1 patient and 1 entry')).toBeVisible();
    expect(printHtml).toHaveBeenCalledTimes(1);
    expect(savedFiles).toHaveLength(2);
    expect(notifier.pendingCount()).toBe(10);
    expect([fetch, XMLHttpRequest, WebSocket].flatMap((api) => api.mock.calls)).toEqual([]);
  });
});
