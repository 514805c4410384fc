import { capture } from './capture';
import { cargo } from './cargo';
import { common } from './common';
import { fleet } from './fleet';
import { importCargo } from './importCargo';
import { plan } from './plan';
import { planResult } from './planResult';
import { plans } from './plans';
import { planSetup } from './planSetup';
import { purchase } from './purchase';
import { report } from './report';
import { settings } from './settings';
import { viewer } from './viewer';

export const de = {
  common,
  cargo,
  fleet,
  importCargo,
  capture,
  plan,
  planSetup,
  planResult,
  viewer,
  report,
  plans,
  purchase,
  settings,
};
