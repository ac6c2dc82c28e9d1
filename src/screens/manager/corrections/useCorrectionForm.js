import { omit } from 'remeda';
import useCommandForm from '../../../hooks/useCommandForm';
import useCommandQuery from '../../../hooks/useCommandQuery';

/**
 * A command form with a live preview. Returns `{ form, previewQuery, isSubmitDisabled }`: a complete correction
 * cannot be submitted before `previewCommand` has described it.
 */
export default function useCorrectionForm({ previewCommand, schema, toInput = (values) => values, ...formOptions }) {
  const form = useCommandForm({ schema, toInput, ...formOptions });
  const previewInput = schema.omit({ reason: true }).safeParse(omit(toInput(form.values), ['reason'])).data;
  const previewQuery = useCommandQuery(previewCommand, previewInput);
  return { form, previewQuery, isSubmitDisabled: Boolean(previewInput) && !previewQuery.data };
}
