import { Platform } from 'react-native';

import { browserFiles } from './browser/browserFiles';
import { captureCanvasFrame } from './browser/captureCanvasFrame';
import { desktopEngine } from './browser/desktopEngine';
import { standInArMeasure } from './stand-ins/standInArMeasure';
import { standInBilling } from './stand-ins/standInBilling';
import { standInCamera } from './stand-ins/standInCamera';
import { standInOcrReader } from './stand-ins/standInOcrReader';
import { createPhoneServices } from '../src/platform/createPhoneServices';
import { createPortableServices } from '../src/platform/createPortableServices';
import type { Services } from '../src/shared/services/services';

function createBrowserServices(): Services {
  return {
    ...createPortableServices(),
    packingEngine: desktopEngine,
    billing: standInBilling,
    arMeasure: standInArMeasure,
    ocrReader: standInOcrReader,
    camera: standInCamera,
    files: browserFiles,
    captureGlFrame: captureCanvasFrame,
  };
}

/** On a phone, only billing is a stand-in. */
export function createDevServices(): Services {
  if (Platform.OS === 'web') return createBrowserServices();
  return { ...createPhoneServices(), billing: standInBilling };
}
