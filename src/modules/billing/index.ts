export * from './components/BillingGuidePanel';
export {getTreatmentMinutes} from './helpers/treatmentMinutes';
export * from './types';
