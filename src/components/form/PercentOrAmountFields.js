import { useFormikContext } from 'formik';
import ChipGroup from '../ChipGroup';
import Grid from '../Grid';
import AmountInput from './AmountInput';
import Field from './Field';
import PercentInput from './PercentInput';

/** The form value `valueName` is a percentage when `typeName` is `percent`, and money when it is `amountType`. */
export default function PercentOrAmountFields({ typeName, amountType, valueName, label, hint }) {
  const { values, setValues } = useFormikContext();
  const typeOptions = [
    { value: 'percent', label: 'Percentage' },
    { value: amountType, label: 'Fixed amount' },
  ];

  // The value is cleared, because 10 percent would otherwise become 10 minor units.
  function changeType(type) {
    if (type !== values[typeName]) setValues({ ...values, [typeName]: type, [valueName]: null });
  }

  const ValueInput = values[typeName] === 'percent' ? PercentInput : AmountInput;
  return (
    <Grid>
      <Field name={typeName} label="Type" as={ChipGroup} options={typeOptions} onChange={changeType} />
      <Field name={valueName} label={label} hint={hint} as={ValueInput} />
    </Grid>
  );
}
