import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

function createUser() {
  return userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
}

export async function pressElement(element) {
  await createUser().press(element);
  await advanceTime();
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function pressControl(role, name) {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function fillField(label, text) {
  await createUser().paste(screen.getByLabelText(label), text);
}

export async function pickDateTime(buttonName, timestamp) {
  await pressButton(buttonName);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(timestamp));
  await advanceTime();
}

export function openNewPatientForm() {
  // The empty state repeats the header's button.
  return pressElement(screen.getAllByRole('button', { name: 'Add patient' })[0]);
}

export async function logWater(patientName, amountText) {
  await pressButton(`Water for ${patientName}`);
  await fillField('Amount', amountText);
  await pressButton('Log');
}

export async function setCaregiverName(name) {
  await openTab('Settings');
  await pressButton(/^Caregiver name/);
  await fillField('Your name', name);
  await pressButton('Save');
  await openTab('Patients');
}

/** Presses the button that a swipe reveals. The browser checks cover the gesture itself. */
export function pressSwipeDelete(rowIndex) {
  const row = screen.getAllByTestId('timeline-row')[rowIndex];
  return pressElement(within(row).getByLabelText('Delete', { includeHiddenElements: true }));
}

export function listLabels(elements) {
  return elements.map((element) => element.props.accessibilityLabel);
}

export function listEntryLabels() {
  return listLabels(screen.queryAllByTestId('entry-row'));
}

export function listCardNames() {
  const tiles = screen.getAllByRole('button', { name: /^Water for/ });
  return listLabels(tiles).map((label) => label.replace('Water for ', ''));
}
