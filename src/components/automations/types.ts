import type { RuleForm } from '@/lib/automations/form';
import type { FieldMessages } from '@/lib/text/problem';

export interface FormPartProps {
  form: RuleForm;
  errors: FieldMessages;
  set(change: Partial<RuleForm>): void;
}
