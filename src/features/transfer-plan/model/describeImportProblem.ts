import type { PlanImportProblem } from './transferThunks';
import type { Translate } from '../../../shared/i18n/translator';

export function describeImportProblem(problem: PlanImportProblem, t: Translate) {
  return {
    title: t('plans.cannotOpen.title'),
    message: t(
      problem === 'not-stored' ? 'common.writeFailed.message' : `plans.cannotOpen.${problem}`,
    ),
  };
}
