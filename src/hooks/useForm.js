import { getIn, setIn, useFormik } from 'formik';
import { partition } from 'remeda';
import { getRefusalMessage, listFieldIssues } from '../utils/refusalMessage';
import useSalon from './useSalon';

/** The key in Formik's errors for a problem that belongs to no field. */
export const FORM_ERROR_KEY = 'form';

function toFormikErrors(issues, values) {
  const [fieldIssues, otherIssues] = partition(
    issues,
    ({ field }) => field !== '' && getIn(values, field) !== undefined,
  );
  let errors = otherIssues.length > 0 ? { [FORM_ERROR_KEY]: otherIssues[0].message } : {};
  for (const { field, message } of fieldIssues) {
    if (!getIn(errors, field)) errors = setIn(errors, field, message);
  }
  return errors;
}

/**
 * Formik, validated by the zod `schema` that the server uses. Values are domain values (minor units, days, ids);
 * `toInput` maps them to the schema's input where they differ. `onSubmit(input)` may throw a Refusal to show it.
 * The sign-in forms pass no `schema`, which keeps zod out of the first download; the server's refusal shows instead.
 */
export default function useForm({ schema, initialValues, toInput = (values) => values, onSubmit }) {
  const { business } = useSalon();

  function validate(values) {
    const issues = schema?.safeParse(toInput(values)).error?.issues ?? [];
    return toFormikErrors(
      issues.map(({ path, message }) => ({ field: path.join('.'), message })),
      values,
    );
  }

  async function submit(values, { setStatus }) {
    setStatus(undefined);
    try {
      await onSubmit(toInput(values));
    } catch (error) {
      if (!error.reason) console.error(error);
      const fieldIssues = listFieldIssues(error, business);
      const issues =
        fieldIssues.length > 0 ? fieldIssues : [{ field: '', message: getRefusalMessage(error, business) }];
      // Kept in `status`, because Formik replaces `errors` on the next validation.
      setStatus({ refusedValues: values, errors: toFormikErrors(issues, values) });
    }
  }

  return useFormik({ initialValues, validate, onSubmit: submit });
}

/** A field's validation error once the form was submitted, or its refusal until a value changes. */
export function getVisibleError({ errors, status, submitCount, values }, name) {
  const refusalErrors = status?.refusedValues === values ? status.errors : {};
  const error = (submitCount > 0 && getIn(errors, name)) || getIn(refusalErrors, name);
  return typeof error === 'string' ? error : undefined;
}
