import BUSINESS_TYPES from '../../constants/businessTypes';
import { toOptions } from '../../utils/options';
import ChipGroup from '../ChipGroup';
import Field from '../form/Field';

const TYPE_OPTIONS = toOptions(BUSINESS_TYPES);

export default function BusinessTypeField() {
  return <Field name="type" label="Type of business" as={ChipGroup} options={TYPE_OPTIONS} />;
}
