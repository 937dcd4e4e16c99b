export { UpgradeModal as default } from '../../src/billing/UpgradeScreen';
