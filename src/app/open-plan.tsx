export { OpenPlanPage as default } from '../pages/open-plan/OpenPlanPage';
