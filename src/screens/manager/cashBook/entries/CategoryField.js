import Field from '../../../../components/form/Field';
import SelectInput from '../../../../components/form/SelectInput';
import useFormField from '../../../../hooks/useFormField';
import { getCategoryIcon } from '../entryDisplay';
import useCashCategories from '../useCashCategories';

const NO_EFFECT = 'Does not change profit';

/** What an entry of each type does to profit, by its category's `countsAs`, with the usual choice first. */
const EFFECTS_BY_TYPE = {
  expense: { expense: 'Counts as an expense', neither: NO_EFFECT, income: 'Reduces other income' },
  revenue: { income: 'Counts as other income', neither: NO_EFFECT, expense: 'Money back: reduces expenses' },
};

/** Sales, transfers and the like have flows of their own. */
function isSelectable(category) {
  return category.active && !(category.isSystem && category.countsAs === 'neither');
}

export default function CategoryField({ name, type }) {
  const { data: categories = [] } = useCashCategories();
  const { value } = useFormField(name);
  const options = Object.entries(EFFECTS_BY_TYPE[type]).flatMap(([countsAs, caption]) =>
    categories
      .filter((category) => category.countsAs === countsAs && isSelectable(category))
      .map((category) => ({
        value: category.name,
        label: category.name,
        caption,
        icon: getCategoryIcon(category.name),
      })),
  );

  return (
    <Field
      name={name}
      label="Category"
      hint={options.find((option) => option.value === value)?.caption}
      as={SelectInput}
      options={options}
      // An entry being corrected may have a category that is no longer offered.
      placeholder={value ?? undefined}
    />
  );
}
