import { Platform } from 'react-native';

import { browserFiles } from './browser/browserFiles';
import { desktopEngine } from './browser/desktopEngine';
import { standInBilling } from './stand-ins/standInBilling';
import { createPhoneServices } from '../src/platform/createPhoneServices';
import { createPortableServices } from '../src/platform/createPortableServices';
import type { Services } from '../src/shared/services/services';

function createBrowserServices(): Services {
  return {
    ...createPortableServices(),
    packingEngine: desktopEngine,
    billing: standInBilling,
    files: browserFiles,
  };
}

/** On a phone, only billing is a stand-in. */
export function createDevServices(): Services {
  if (Platform.OS === 'web') return createBrowserServices();
  return { ...createPhoneServices(), billing: standInBilling };
}
