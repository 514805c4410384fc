import type { Tone } from '../../../shared/ui';
import type { AxleLevel } from '../model/loadState';
import type { Severity } from '../model/warnings';

export const AXLE_LEVEL_TONES: Record<AxleLevel, Tone> = {
  ok: 'success',
  'near-limit': 'warning',
  overloaded: 'danger',
  'too-light': 'danger',
};

export const SEVERITY_TONES: Record<Severity, Tone> = {
  danger: 'danger',
  warning: 'warning',
  info: 'neutral',
};
