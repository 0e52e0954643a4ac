export { AutomationsScreen } from './automations-screen';
export { EditAutomation, NewAutomation } from './rule-editor';
