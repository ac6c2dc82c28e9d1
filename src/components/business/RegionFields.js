import { useFormikContext } from 'formik';
import { COUNTRY_OPTIONS, CURRENCY_OPTIONS, getCountryRegion, listTimezoneOptions } from '../../services/regions';
import Field from '../form/Field';
import SelectInput from '../form/SelectInput';
import Grid from '../Grid';

/** With `followsCountry`, choosing a country also presets the other two fields. */
export default function RegionFields({ followsCountry = false, wideColumns = 1 }) {
  const { values, setValues } = useFormikContext();

  function changeCountry(country) {
    const region = followsCountry ? getCountryRegion(country, values.timezone) : { country };
    setValues({ ...values, ...region });
  }

  return (
    <Grid wideColumns={wideColumns}>
      <Field name="country" label="Country" as={SelectInput} options={COUNTRY_OPTIONS} onChange={changeCountry} />
      <Field
        name="currency"
        label="Currency"
        hint="It cannot change once money has been recorded."
        as={SelectInput}
        options={CURRENCY_OPTIONS}
      />
      <Field name="timezone" label="Time zone" as={SelectInput} options={listTimezoneOptions(values.timezone)} />
    </Grid>
  );
}
