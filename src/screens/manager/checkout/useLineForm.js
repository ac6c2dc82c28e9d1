import { resolveLine } from '@bluebell/functions/domain/sale/cartLines';
import { assertAmountsInRange } from '@bluebell/functions/domain/sale/pricing';
import { cartLineSchema } from '@bluebell/functions/domain/sale/schemas';
import { listMatchingCourses } from '@bluebell/functions/domain/till/heldCards';
import { useDispatch } from 'react-redux';
import { pick } from 'remeda';
import useForm from '../../../hooks/useForm';
import { cartActions } from '../../../store/cartSlice';
import useTill from './useTill';

/** The form that edits a previewed `line`, the `courses` that could cover it, and whether it needs a reason. */
export default function useLineForm(line, onSaved) {
  const dispatch = useDispatch();
  const { facts, preview } = useTill();
  const courses = listMatchingCourses(line, preview.lines, facts);
  const isPriceChanged = ({ unitPrice }) => (unitPrice ?? line.listPrice) !== line.listPrice;
  const isRepriced = (values) => !values.courseCardId && (isPriceChanged(values) || (values.discount ?? 0) !== 0);

  function toCartLine(values) {
    const { qty, performerId, courseCardId, unitPrice, discount, reason } = values;
    return {
      ...pick(line, ['kind', 'refId', 'appointmentId']),
      qty,
      performerId,
      // With no course to decline, the line stays open to one that is added later.
      ...(courses.length > 0 && { courseCardId }),
      ...(isRepriced(values) && { unitPrice: isPriceChanged(values) ? unitPrice : null, discount, reason }),
    };
  }

  const form = useForm({
    schema: cartLineSchema,
    initialValues: {
      ...pick(line, ['qty', 'performerId', 'courseCardId', 'unitPrice', 'reason']),
      discount: line.manualDiscount || null,
    },
    toInput: toCartLine,
    onSubmit(cartLine) {
      assertAmountsInRange([resolveLine(cartLine, facts)]);
      dispatch(cartActions.replaceLine({ ...cartLine, id: line.id }));
      onSaved();
    },
  });
  return { form, courses, needsReason: isRepriced(form.values) };
}
