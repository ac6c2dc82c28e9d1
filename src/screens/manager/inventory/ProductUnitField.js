import Field from '../../../components/form/Field';

export default function ProductUnitField() {
  return (
    <Field
      name="unit"
      label="Unit"
      hint="Such as ml or g. Leave empty for pieces."
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
