import { saveServiceSchema } from '@bluebell/functions/domain/services/schemas';
import { SERVICE_DEFAULTS } from '@bluebell/functions/domain/services/serviceRecord';
import { pick } from 'remeda';
import Card from '../../../components/Card';
import ChipGroup from '../../../components/ChipGroup';
import AmountInput from '../../../components/form/AmountInput';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import NumberInput from '../../../components/form/NumberInput';
import PercentOrAmountFields from '../../../components/form/PercentOrAmountFields';
import SelectInput from '../../../components/form/SelectInput';
import SwitchField from '../../../components/form/SwitchField';
import Grid from '../../../components/Grid';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useNamedRecords, useServices } from '../../../hooks/useCatalog';
import useCommandForm from '../../../hooks/useCommandForm';
import { ROOMS_QUERY } from '../../../services/queries/calendar';
import { toRecordOptions } from '../../../utils/options';
import ClinicalFields from './ClinicalFields';
import RecipeCard from './RecipeCard';
import { listCategoryOptions } from './serviceDisplay';

const NEW_SERVICE = { ...SERVICE_DEFAULTS, name: '', durationMin: 60, price: null, commissionValue: null };

export default function ServiceForm({ service = NEW_SERVICE }) {
  const { goBack } = useAppNavigation();
  const categoryOptions = listCategoryOptions(useServices().active);
  const rooms = useNamedRecords(ROOMS_QUERY).data ?? [];
  const form = useCommandForm({
    command: 'saveService',
    schema: saveServiceSchema,
    initialValues: pick(service, Object.keys(saveServiceSchema.shape)),
    toInput: (values) => (values.isClinical ? values : { ...values, consentText: '' }),
    successMessage: 'Service saved',
    onSaved: goBack,
  });

  return (
    <FormScreen
      title={service.id ? 'Edit service' : 'New service'}
      subtitle={
        service.id ? 'Booked visits and invoices keep their prices' : 'A name, a duration and a price are enough'
      }
      form={form}
      submit={{ label: 'Save service' }}
    >
      <Card>
        <Field name="name" label="Name" autoFocus={!service.id} />
        <Grid>
          <Field name="durationMin" label="Duration" as={NumberInput} suffix="min" />
          <Field name="price" label="Price" as={AmountInput} />
        </Grid>
        <Field name="category" label="Category" placeholder="Such as Massage or Hair" />
        {categoryOptions.length > 0 && (
          <ChipGroup
            label="Categories in use"
            options={categoryOptions}
            value={form.values.category}
            onChange={(category) => form.setFieldValue('category', category)}
            isScrollable
          />
        )}
      </Card>
      <Card title="Commission">
        <PercentOrAmountFields
          typeName="commissionType"
          amountType="fixed"
          valueName="commissionValue"
          label="Commission"
          hint="Per session, unless the person has a rate of their own."
        />
      </Card>
      <RecipeCard />
      <Card title="Booking">
        <Grid>
          <Field
            name="cleanupMin"
            label="Clean-up time"
            hint="Keeps the slot free after the visit."
            as={NumberInput}
            suffix="min"
          />
          {rooms.length > 0 && (
            <Field
              name="roomIds"
              label="Room or machine"
              hint="A booking takes whichever of these is free."
              placeholder="None needed"
              as={SelectInput}
              options={toRecordOptions(rooms)}
              isMultiple
            />
          )}
        </Grid>
        <ClinicalFields />
        {service.id ? (
          <SwitchField name="active" label="On offer" hint="Turn this off to archive the service. Its history stays." />
        ) : null}
      </Card>
    </FormScreen>
  );
}
