import BusinessTypeField from '../../components/business/BusinessTypeField';
import RegionFields from '../../components/business/RegionFields';
import Field from '../../components/form/Field';

export default function NewBusinessFields() {
  return (
    <>
      <Field name="name" label="Business name" autoCapitalize="words" />
      <BusinessTypeField />
      <Field name="ownerName" label="Your name" autoCapitalize="words" autoComplete="name" />
      <RegionFields followsCountry />
    </>
  );
}
