import { createPortableServices } from './createPortableServices';
import { phoneFiles } from './phoneFiles';
import { createPackingEngine } from '../../modules/packing-engine/src';
import { createBilling } from '../../modules/store-billing/src';
import type { Services } from '../shared/services/services';

export function createPhoneServices(): Services {
  return {
    ...createPortableServices(),
    packingEngine: createPackingEngine(),
    billing: createBilling(),
    files: phoneFiles,
  };
}
