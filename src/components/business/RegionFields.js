import { useFormikContext } from 'formik';
import Field from '../form/Field';
import SelectInput from '../form/SelectInput';

/** `regions` is the data of useRegions. With `followsCountry`, choosing a country also presets the other two fields. */
export default function RegionFields({ regions, followsCountry = false }) {
  const { values, setValues } = useFormikContext();

  function changeCountry(country) {
    const region = followsCountry ? regions.getCountryRegion(country, values.timezone) : { country };
    setValues({ ...values, ...region });
  }

  return (
    <>
      <Field
        name="country"
        label="Country"
        as={SelectInput}
        options={regions.COUNTRY_OPTIONS}
        onChange={changeCountry}
      />
      <Field
        name="currency"
        label="Currency"
        hint="It cannot change once money has been recorded."
        as={SelectInput}
        options={regions.CURRENCY_OPTIONS}
      />
      <Field
        name="timezone"
        label="Time zone"
        as={SelectInput}
        options={regions.listTimezoneOptions(values.timezone)}
      />
    </>
  );
}
