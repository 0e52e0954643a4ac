import type { RuleForm } from '@/lib/automations/form';
import type { FieldMessages } from '@/lib/text/problem';

/** What each part of the editor is given. */
export interface FormPartProps {
  form: RuleForm;
  errors: FieldMessages;
  set(change: Partial<RuleForm>): void;
}
