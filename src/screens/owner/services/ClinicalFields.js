import Field from '../../../components/form/Field';
import SwitchField from '../../../components/form/SwitchField';
import Notice from '../../../components/Notice';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useStaff } from '../../../hooks/useCatalog';
import useFormField from '../../../hooks/useFormField';

export default function ClinicalFields() {
  const { openScreen } = useAppNavigation();
  const { value: isClinical } = useFormField('isClinical');
  const hasDoctor = useStaff().active.some((member) => member.isDoctor);

  return (
    <>
      <SwitchField
        name="isClinical"
        label="Clinical service"
        hint="Only a doctor with a valid licence may perform it."
      />
      {isClinical && !hasDoctor && (
        <Notice
          message="It cannot be booked until someone on the team is marked as a doctor."
          action={{ label: 'Open Staff', onPress: () => openScreen('Staff') }}
        />
      )}
      {isClinical && (
        <Field
          name="consentText"
          label="Consent text"
          hint="The customer signs this. Leave it empty if no consent is needed."
          multiline
        />
      )}
    </>
  );
}
