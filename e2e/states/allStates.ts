import { waitForLayout } from '../support/layoutAudit';
import { openPreview } from '../support/preview';
import { LOGGING_STATES } from './loggingStates';
import { PATIENT_STATES } from './patientStates';
import { SETTINGS_STATES } from './settingsStates';
import { SHIFT_STATES } from './shiftStates';

/** Every screen and state. The screenshots and the accessibility checks both cover this list. */
export const ALL_STATES = Object.entries({
  ...LOGGING_STATES,
  ...PATIENT_STATES,
  ...SHIFT_STATES,
  ...SETTINGS_STATES,
});

export async function openState(page, { arrange, ...location }) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const app = await openPreview(page, location);
  await arrange?.(app);
  await waitForLayout(page);
}
