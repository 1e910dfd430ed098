import { createFakeNotifier } from '@dev/fakeNotifier';
import { screen } from '@testing-library/react-native';
import { buildPatient, buildTimestamp } from '@tests/factories';
import { pressControl } from '@tests/interactions';
import { renderApp } from '@tests/renderApp';

const patients = [buildPatient({ name: 'Rosa' }), buildPatient({ name: 'Walter' })];

it('check 9, enabling reminders: schedules 4 a day for each patient, none in the past', async () => {
  const { notifier } = await renderApp({ patients, url: '/settings' });

  await pressControl('switch', 'Reminders');

  const expectedFireTimes = [
    ...['16:00', '20:00'].map((time) => buildTimestamp(time, '2027-01-08')),
    ...['08:00', '12:00', '16:00', '20:00'].map((time) => buildTimestamp(time, '2027-01-09')),
    ...['08:00', '12:00', '16:00', '20:00'].map((time) => buildTimestamp(time, '2027-01-10')),
  ];
  expect(notifier.pending).toMatchObject(
    expectedFireTimes.flatMap((timestamp) => [
      { fireAt: new Date(timestamp), body: 'Time to offer Rosa a sip' },
      { fireAt: new Date(timestamp), body: 'Time to offer Walter a sip' },
    ]),
  );
});

it('check 10, disabling reminders: leaves 0 pending notifications', async () => {
  const { notifier } = await renderApp({
    patients,
    preferences: { remindersEnabled: true },
    url: '/settings',
  });
  expect(notifier.pendingCount()).toBe(20);

  await pressControl('switch', 'Reminders');

  expect(notifier.pendingCount()).toBe(0);
});

it('check 11, permission denied: keeps the toggle off and shows the blocked message', async () => {
  await renderApp({
    patients,
    notifier: createFakeNotifier({ permission: 'denied' }),
    url: '/settings',
  });

  await pressControl('switch', 'Reminders');

  expect(screen.getByRole('switch', { name: 'Reminders' })).not.toBeChecked();
  expect(
    screen.getByText('Notifications are blocked; enable them in system settings'),
  ).toBeVisible();
});
