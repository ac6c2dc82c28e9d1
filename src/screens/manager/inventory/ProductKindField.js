import ChipGroup from '../../../components/ChipGroup';
import Field from '../../../components/form/Field';
import useFormField from '../../../hooks/useFormField';
import { toOptions } from '../../../utils/options';
import { PRODUCT_KIND_DISPLAY } from './inventoryDisplay';

const KIND_OPTIONS = toOptions(PRODUCT_KIND_DISPLAY);

export default function ProductKindField() {
  const { value: kind } = useFormField('kind');
  return (
    <Field name="kind" label="Kind" hint={PRODUCT_KIND_DISPLAY[kind].hint} as={ChipGroup} options={KIND_OPTIONS} />
  );
}
