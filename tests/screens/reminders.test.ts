import { createFakeNotifier } from '@dev/fakeNotifier';
import { act, screen } from '@testing-library/react-native';
import { buildPatient, buildTimestamp } from '@tests/factories';
import { pickDateTime, pressButton, pressControl } from '@tests/interactions';
import { advanceTime, renderApp, restartApp, returnToForeground } from '@tests/renderApp';
import { suspendMethod } from '@tests/storage';

const BLOCKED_BANNER = 'Reminders stopped because notifications are blocked.';

const rosa = buildPatient();

function renderWithReminders(options) {
  return renderApp({ patients: [rosa], preferences: { remindersEnabled: true }, ...options });
}

describe('in Settings', () => {
  it('lists the fire times and the last day', async () => {
    await renderWithReminders({ url: '/settings' });

    expect(screen.getByText('At 8 AM, 12 PM, 4 PM and 8 PM')).toBeVisible();
    expect(screen.getByText(/^Set through Sunday/)).toBeVisible();
  });

  it('shows the toggle as busy until scheduling returns', async () => {
    const { notifier } = await renderApp({ patients: [rosa], url: '/settings' });
    suspendMethod(notifier, 'schedule');

    await pressControl('switch', 'Reminders');

    expect(screen.getByRole('switch')).toBeBusy();
  });

  it('ends with 0 pending when reminders are turned off while they are being scheduled', async () => {
    const { notifier } = await renderApp({ patients: [rosa], url: '/settings' });
    const resumeScheduling = suspendMethod(notifier, 'schedule');

    await pressControl('switch', 'Reminders');
    await pressControl('switch', 'Reminders');
    resumeScheduling();
    await advanceTime();

    expect(notifier.pendingCount()).toBe(0);
  });

  it('returns the toggle to off when scheduling throws', async () => {
    const { notifier } = await renderApp({ patients: [rosa], url: '/settings' });
    jest.spyOn(notifier, 'schedule').mockRejectedValue(new Error('Simulated failure'));

    await pressControl('switch', 'Reminders');

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByText("Couldn't save, try again")).toBeVisible();
  });

  it('opens system settings after a denial', async () => {
    const { openSystemSettings } = await renderApp({
      notifier: createFakeNotifier({ permission: 'denied' }),
      url: '/settings',
    });

    await pressControl('switch', 'Reminders');
    await pressButton('Open system settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('removes the blocked message once the permission is granted in system settings', async () => {
    const { notifier } = await renderWithReminders({
      notifier: createFakeNotifier({ permission: 'denied' }),
      url: '/settings',
    });

    notifier.permission = 'granted';
    await returnToForeground();

    expect(screen.queryByText(/^Notifications are blocked/)).toBeNull();
  });

  it('opens the exact-alarm page where the system has one', async () => {
    const openExactAlarmSettings = jest.fn(async () => {});
    await renderWithReminders({ openExactAlarmSettings, url: '/settings' });

    await pressButton('Allow exact times');

    expect(openExactAlarmSettings).toHaveBeenCalledTimes(1);
  });

  it('reschedules after the interval changes', async () => {
    const { notifier } = await renderWithReminders({ url: '/settings' });

    await pressButton('Every, 4 hours');
    await pressControl('radio', '12 hours');
    await pressButton('Save');

    expect(notifier.pending.map(({ fireAt }) => fireAt.getHours())).toEqual([20, 8, 20, 8, 20]);
  });

  it('rejects a window that does not end after it starts', async () => {
    await renderWithReminders({ url: '/settings' });

    await pickDateTime(/^From/, buildTimestamp('20:00'));

    expect(screen.getByRole('alert')).toHaveTextContent(/must be later than the start/);
    expect(screen.getByText('At 8 AM, 12 PM, 4 PM and 8 PM')).toBeVisible();
  });

  it('saves a rejected start once the end is moved after it', async () => {
    await renderWithReminders({ url: '/settings' });

    await pickDateTime(/^From/, buildTimestamp('21:30'));
    await pickDateTime(/^Until/, buildTimestamp('23:00'));

    expect(screen.getByText('At 9:30 PM')).toBeVisible();
  });
});

it("cancels a patient's reminders when their target becomes a limit", async () => {
  const { notifier } = await renderWithReminders({ url: `/patients/${rosa.id}/edit` });

  await pressControl('radio', 'A limit to stay under');
  await pressButton('Save');

  expect(notifier.pendingCount()).toBe(0);
});

describe('the banner on Patients', () => {
  it('appears when permission was revoked in the background', async () => {
    const { notifier } = await renderWithReminders();

    notifier.permission = 'denied';
    await returnToForeground();

    expect(screen.getByText(BLOCKED_BANNER)).toBeVisible();
  });

  it('appears when a background rebuild fails', async () => {
    const { notifier } = await renderWithReminders();

    jest.spyOn(notifier, 'schedule').mockRejectedValue(new Error('Simulated failure'));
    await returnToForeground();

    expect(screen.getByText("Reminders stopped because they couldn't be set.")).toBeVisible();
  });

  it('remains after a restart', async () => {
    const { storage } = await renderWithReminders({
      notifier: createFakeNotifier({ permission: 'denied' }),
    });

    await restartApp(storage);

    expect(screen.getByText(BLOCKED_BANNER)).toBeVisible();
  });

  it('can be dismissed', async () => {
    await renderWithReminders({ notifier: createFakeNotifier({ permission: 'denied' }) });

    await pressButton('Dismiss');

    expect(screen.queryByText(BLOCKED_BANNER)).toBeNull();
  });
});

describe('tapping a reminder', () => {
  it.each([
    ['a patient', rosa.id, '/settings', `/patients/${rosa.id}`],
    ['a group', null, '/settings', '/'],
    ['a deleted patient', 'deleted-id', '/handover', '/'],
  ])('opens the right screen for %s', async (_, patientId, url, expectedPathname) => {
    const { notifier } = await renderWithReminders({ url });

    await act(async () => notifier.simulateTap(patientId));

    expect(screen).toHavePathname(expectedPathname);
  });

  it('closes an open sheet instead of leaving it underneath', async () => {
    const { notifier } = await renderWithReminders();
    await pressButton('Water for Rosa');

    await act(async () => notifier.simulateTap(rosa.id));
    await advanceTime();
    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });

  it('opens the patient from a cold start', async () => {
    const notifier = createFakeNotifier();
    notifier.simulateTap(rosa.id);

    await renderWithReminders({ notifier });

    expect(screen).toHavePathname(`/patients/${rosa.id}`);
  });
});
