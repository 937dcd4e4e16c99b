export { UpgradeScreen as default } from '../../src/billing/UpgradeScreen';
