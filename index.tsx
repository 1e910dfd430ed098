import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/services/platform/deviceServices';

const services = createDeviceServices();

registerRootComponent(() => <AppRoot services={services} />);
