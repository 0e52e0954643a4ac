import { readFormula, type FormulaReading } from '@/lib/formulas/read';
import { formulaText, type FormulaContext } from '@/lib/formulas/text';

export interface FormulaValues {
  name: string;
  /** As it is typed. */
  formula: string;
  /** As it was stored, which is where the units of its inputs are remembered. */
  earlierFormula: string | null;
}

/** A saved formula that was left alone stays as it is, even where this device lacks one of its inputs. */
export function readFormulaField(
  { name, formula, earlierFormula }: FormulaValues,
  context: FormulaContext,
  ownId = '',
): FormulaReading {
  const reading = readFormula(formula, context, { id: ownId, name, formula: earlierFormula });
  const isLeftAlone = earlierFormula !== null && formula === formulaText(context, earlierFormula);
  return reading.problem && isLeftAlone ? { formula: earlierFormula } : reading;
}
