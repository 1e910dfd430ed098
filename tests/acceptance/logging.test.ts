import { screen, within } from '@testing-library/react-native';
import { buildEntry, buildEntryOnDate, buildPatient, buildTimestamp } from '@tests/factories';
import {
  fillField,
  getButton,
  listEntryLabels,
  logWater,
  openNewPatientForm,
  openTab,
  pressButton,
  pressControl,
  pressSwipeDelete,
  setCaregiverName,
} from '@tests/interactions';
import { renderApp } from '@tests/renderApp';
import { processColor, StyleSheet } from 'react-native';

import { PALETTES } from '@/shared/theme/tokens';

const { red, amber, green, aqua } = PALETTES.light.tones;
const rosa = buildPatient();

function getBarFill() {
  return screen.getByTestId('zone-bar-fill');
}

it('check 1, add a patient: shows 0 / 64 oz, a red bar and no sips', async () => {
  await renderApp();

  await openNewPatientForm();
  await fillField('Name', 'Rosa');
  await fillField('Daily target', '64');
  await pressControl('radio', 'oz');
  await pressButton('Save');

  expect(screen.getByLabelText('0 / 64 oz, 0%')).toBeVisible();
  expect(getBarFill()).toHaveStyle({ backgroundColor: red.solid });
  expect(screen.getByText('No sips today')).toBeVisible();
});

it('check 2, amber zone: shows 30% in amber after 300 of 1000 ml', async () => {
  await renderApp({ patients: [rosa] });

  await logWater('Rosa', '300');

  expect(screen.getByText('30%')).toBeVisible();
  expect(getBarFill()).toHaveStyle({ backgroundColor: amber.solid });
});

it('check 3, aqua zone: shows 105% and a full aqua bar after 900 plus 150 ml', async () => {
  await renderApp({ patients: [rosa], entries: [buildEntry(rosa, { amountMl: 900 })] });

  await logWater('Rosa', '150');

  expect(screen.getByText('105%')).toBeVisible();
  expect(getBarFill()).toHaveStyle({ backgroundColor: aqua.solid, width: '100%' });
});

describe('check 4, declined entry', () => {
  beforeEach(async () => {
    await renderApp({ patients: [rosa] });
    await pressButton('Water for Rosa');
    await fillField('Amount', '0');
  });

  it('disables Log when the amount is 0 and there is no note', () => {
    expect(getButton('Log')).toBeDisabled();
  });

  it('leaves the total unchanged when 0 is logged with a note', async () => {
    await fillField('Note (optional)', 'declined');
    await pressButton('Log');

    expect(screen.getByLabelText('0 / 1,000 ml, 0%')).toBeVisible();
  });

  it('lists the entry in Today when 0 is logged with a note', async () => {
    await fillField('Note (optional)', 'declined');
    await pressButton('Log');
    await openTab('Today');

    expect(listEntryLabels()).toEqual(['2:30 PM, Rosa, Water, 0 ml, declined, by Unnamed']);
  });
});

it("check 5, mixed timeline: lists both patients' entries newest first", async () => {
  const walter = buildPatient({ name: 'Walter' });
  const entries = [
    buildEntry(rosa, { loggedAt: buildTimestamp('08:00'), note: 'with meds' }),
    buildEntry(rosa, { loggedAt: buildTimestamp('13:00'), fluidType: 'soup', amountMl: 180 }),
    buildEntry(walter, {
      loggedAt: buildTimestamp('10:15'),
      fluidType: 'tea',
      caregiverName: 'Lee',
    }),
  ];
  await renderApp({ patients: [rosa, walter], entries });

  await openTab('Today');

  expect(listEntryLabels()).toEqual([
    '1:00 PM, Rosa, Soup, 180 ml, by Sam',
    '10:15 AM, Walter, Tea, 200 ml, by Lee',
    '8:00 AM, Rosa, Water, 200 ml, with meds, by Sam',
  ]);
});

it('check 6, handoff attribution: shows "by Sam" and "by Lee"', async () => {
  await renderApp({ patients: [rosa] });

  await setCaregiverName('Sam');
  await logWater('Rosa', '100');
  await setCaregiverName('Lee');
  await logWater('Rosa', '200');
  await openTab('Today');

  const [newerRow, olderRow] = screen.getAllByTestId('entry-row');
  expect(newerRow).toHaveTextContent(/200 ml.*by Lee/);
  expect(olderRow).toHaveTextContent(/100 ml.*by Sam/);
});

it('check 7, deleting an entry: shows 30% in amber after 200 of 500 ml are deleted', async () => {
  const entries = [
    buildEntry(rosa, { amountMl: 300 }),
    buildEntry(rosa, { amountMl: 200, loggedAt: buildTimestamp('10:00') }),
  ];
  await renderApp({ patients: [rosa], entries, url: '/today' });

  await pressSwipeDelete(0);
  await openTab('Patients');

  expect(screen.getByText('30%')).toBeVisible();
  expect(getBarFill()).toHaveStyle({ backgroundColor: amber.solid });
});

describe('check 8, weekly chart', () => {
  beforeEach(async () => {
    const entries = [
      buildEntryOnDate(rosa, '2027-01-02', 500),
      buildEntryOnDate(rosa, '2027-01-05', 1000),
      buildEntryOnDate(rosa, '2027-01-08', 800),
    ];
    await renderApp({ patients: [rosa], entries });
    await pressButton(/^Rosa,/);
  });

  it('draws 7 bars in their zone colours', () => {
    const colors = screen.getAllByTestId('chart-bar').map((bar) => bar.props.fill.payload);

    expect(colors).toEqual(
      [amber, red, red, aqua, red, red, green].map((tone) => processColor(tone.solid)),
    );
  });

  it('draws an empty bar on each day without entries', () => {
    const heights = screen.getAllByTestId('chart-bar').map((bar) => Math.round(bar.props.height));

    expect(heights).toEqual([64, 3, 3, 127, 3, 3, 102]);
  });

  it('draws a dashed line at the top of a bar that equals the target', () => {
    const barTop = screen.getAllByTestId('chart-bar')[3].props.y;
    const targetLine = screen.getByTestId('chart-target');

    expect(StyleSheet.flatten(targetLine.props.style).top).toBeCloseTo(barTop - 1);
    expect(within(targetLine).getByTestId('dashed-line')).toHaveProp('strokeDasharray', [5, 4]);
  });
});
