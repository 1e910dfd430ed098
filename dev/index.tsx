import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';

import { createBrowserServices } from './browser/browserServices';
import { createScenarioServices } from './scenarios';

const scenarioName = new URLSearchParams(window.location.search).get('scenario');
const services = {
  ...createBrowserServices(),
  ...(scenarioName === null ? {} : createScenarioServices(scenarioName)),
};

registerRootComponent(() => <AppRoot services={services} />);
