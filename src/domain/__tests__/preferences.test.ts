import { switchCaregiver } from '../preferences';

it.each([
  ['Sam', ['Lee', 'Priya'], 'priya', ['Sam', 'Lee']],
  ['', ['Lee'], 'Sam', ['Lee']],
  ['Sam', [...'ABCDEFGH'], 'Lee', ['Sam', ...'ABCDEFG']],
])(
  'updates the recent names when "%s", after %j, is replaced by "%s"',
  (caregiverName, recentCaregiverNames, incomingName, expectedNames) => {
    const preferences = switchCaregiver({ caregiverName, recentCaregiverNames }, incomingName);

    expect(preferences.recentCaregiverNames).toEqual(expectedNames);
  },
);
