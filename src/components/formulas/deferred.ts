export { FormulaCard } from './formula-card';
export { PeriodInputs } from './period-inputs';
