import { captureGlFrame } from './captureGlFrame';
import { createPortableServices } from './createPortableServices';
import { phoneCamera } from './phoneCamera';
import { phoneFiles } from './phoneFiles';
import { createArMeasure } from '../../modules/ar-measure/src';
import { createOcrReader } from '../../modules/ocr-reader/src';
import { createPackingEngine } from '../../modules/packing-engine/src';
import { createBilling } from '../../modules/store-billing/src';
import type { Services } from '../shared/services/services';

export function createPhoneServices(): Services {
  return {
    ...createPortableServices(),
    packingEngine: createPackingEngine(),
    billing: createBilling(),
    arMeasure: createArMeasure(),
    ocrReader: createOcrReader(),
    camera: phoneCamera,
    files: phoneFiles,
    captureGlFrame,
  };
}
