export {getBillingCode} from './catalog';
export * from './components/BillingGuidePanel';
export * from './components/BillingNotice';
export * from './components/CodeListPanel';
export * from './components/CodeRow';
export * from './components/ReplacementBanner';
export * from './components/TipsPanel';
export * from './components/UnitsPanel';
export {
  getListBadge,
  getTimingBadge,
  getValidityBadge,
} from './helpers/describeCode';
export * from './helpers/searchCodes';
export {getTreatmentMinutes} from './helpers/treatmentMinutes';
export * from './types';
