export { PaywallPage as default } from '../pages/paywall/PaywallPage';
