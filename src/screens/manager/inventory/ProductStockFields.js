import { QUANTITY_DECIMALS } from '@bluebell/functions/domain/quantity';
import AmountInput from '../../../components/form/AmountInput';
import Field from '../../../components/form/Field';
import NumberInput from '../../../components/form/NumberInput';
import Grid from '../../../components/Grid';
import useFormField from '../../../hooks/useFormField';

/** A product's unit, cost, low-stock level and, with `hasOpeningStock`, its stock. */
export default function ProductStockFields({ hasOpeningStock }) {
  const { value: unit } = useFormField('unit');
  return (
    <Grid>
      <Field
        name="unit"
        label="Unit"
        hint="Such as ml or g. Leave empty for pieces."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Field name="cost" label="Cost per unit" hint="What you usually pay your supplier." as={AmountInput} />
      {hasOpeningStock && (
        <Field
          name="stock"
          label="Opening stock"
          hint="What is on the shelf now."
          as={NumberInput}
          decimals={QUANTITY_DECIMALS}
          suffix={unit}
        />
      )}
      <Field
        name="lowStockAt"
        label="Low-stock level"
        hint="Home warns you at or below it."
        as={NumberInput}
        decimals={QUANTITY_DECIMALS}
        suffix={unit}
      />
    </Grid>
  );
}
