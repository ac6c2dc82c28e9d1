import { savePractitionerProfileSchema } from '@bluebell/functions/domain/clinical/schemas';
import { isDeepEqual, pick } from 'remeda';
import Card from '../../../components/Card';
import DateInput from '../../../components/form/DateInput';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import SelectInput from '../../../components/form/SelectInput';
import Grid from '../../../components/Grid';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useCatalog';
import useCommandForm from '../../../hooks/useCommandForm';
import useSalon from '../../../hooks/useSalon';
import { toRecordOptions } from '../../../utils/options';

const BLANK_LICENCE = { number: '', issuer: '', expiresAt: null };

export default function PractitionerForm({ practitioner }) {
  const { hasPermission } = useSalon();
  const { goBack } = useAppNavigation();
  const services = useServices();
  const canManage = hasPermission('manageStaff');

  function toInput({ serviceIds, licence, ...ownFields }) {
    if (!canManage) return ownFields;
    if (!practitioner.isDoctor) return { ...ownFields, serviceIds };
    return { ...ownFields, serviceIds, licence: isDeepEqual(licence, BLANK_LICENCE) ? null : licence };
  }

  const form = useCommandForm({
    command: 'savePractitionerProfile',
    schema: savePractitionerProfileSchema,
    initialValues: {
      ...pick(practitioner, ['title', 'specialties', 'qualifications', 'serviceIds']),
      staffId: practitioner.id,
      licence: practitioner.licence ?? BLANK_LICENCE,
    },
    toInput,
    successMessage: 'Profile saved',
    onSaved: goBack,
  });

  // A service that is already on the profile stays listed, so that it can be deselected.
  const selectableServices = (services.data ?? []).filter(
    ({ id, active, isClinical }) =>
      practitioner.serviceIds.includes(id) || (active && (practitioner.isDoctor || !isClinical)),
  );

  return (
    <FormScreen title="Edit profile" subtitle={practitioner.name} form={form} submit={{ label: 'Save profile' }}>
      {canManage && practitioner.isDoctor && (
        <Card title="Licence">
          <Grid>
            <Field name="licence.number" label="Licence number" autoCapitalize="characters" autoCorrect={false} />
            <Field name="licence.issuer" label="Issued by" autoCapitalize="words" />
            <Field
              name="licence.expiresAt"
              label="Valid through"
              hint="You are warned 60 and 14 days before."
              as={DateInput}
              isClearable
            />
          </Grid>
        </Card>
      )}
      <Card title="Profile">
        <Grid>
          <Field
            name="title"
            label="Title"
            placeholder={practitioner.isDoctor ? 'Such as Dermatologist' : 'Such as Senior therapist'}
          />
          <Field name="specialties" label="Specialties" />
        </Grid>
        <Field
          name="qualifications"
          label="Qualifications"
          placeholder="Degrees, certificates and training"
          multiline
        />
        {canManage && (
          <Field
            name="serviceIds"
            label="Services"
            placeholder="All services"
            hint="Bookings suggest this person only for these."
            as={SelectInput}
            options={toRecordOptions(selectableServices)}
            isMultiple
            isClearable
          />
        )}
      </Card>
    </FormScreen>
  );
}
