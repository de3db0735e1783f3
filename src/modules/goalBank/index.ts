export {TemplateList} from './components/TemplateList';
export * from './helpers/fillTemplate';
export * from './helpers/searchTemplates';
export * from './helpers/templateForm';
export * from './hooks/useGoalTemplates';
export * from './types';
