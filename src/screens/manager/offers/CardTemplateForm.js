import { CARD_TEMPLATE_DEFAULTS } from '@bluebell/functions/domain/offers/offerRecords';
import { saveCardTemplateSchema } from '@bluebell/functions/domain/offers/schemas';
import { capitalize, pick } from 'remeda';
import Card from '../../../components/Card';
import AmountInput from '../../../components/form/AmountInput';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import NumberInput from '../../../components/form/NumberInput';
import SelectInput from '../../../components/form/SelectInput';
import SwitchField from '../../../components/form/SwitchField';
import Grid from '../../../components/Grid';
import Notice from '../../../components/Notice';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useCatalog';
import useCommandForm from '../../../hooks/useCommandForm';
import useSalon from '../../../hooks/useSalon';
import { getTemplateGroup, TEMPLATE_GROUPS } from '../../../utils/catalogDisplay';
import { GROUP_DESCRIPTIONS } from './groupDescriptions';

export function createBlankTemplate(group) {
  const kind = group === 'course' ? 'course' : 'prepaid';
  return { ...CARD_TEMPLATE_DEFAULTS, kind, gift: group === 'gift', name: '', price: null };
}

/** What a buyer saves against paying as they go. Not positive, or NaN, until the form is filled in. */
function computeSaving({ kind, serviceId, sessions, creditValue, price }, servicesById) {
  const fullValue = kind === 'course' ? servicesById[serviceId]?.price * sessions : creditValue;
  return price === null ? 0 : fullValue - price;
}

export default function CardTemplateForm({ template }) {
  const { formatMoney, hasPermission } = useSalon();
  const { goBack, openScreen } = useAppNavigation();
  const services = useServices();
  const group = getTemplateGroup(template);
  const { noun } = TEMPLATE_GROUPS[group];
  const isCourse = group === 'course';
  const form = useCommandForm({
    command: 'saveCardTemplate',
    schema: saveCardTemplateSchema,
    initialValues: pick(template, Object.keys(saveCardTemplateSchema.shape)),
    successMessage: `${capitalize(noun)} saved`,
    onSaved: goBack,
  });

  const saving = computeSaving(form.values, services.byId);
  const serviceOptions = (services.data ?? [])
    .filter((service) => service.active || service.id === template.serviceId)
    .map(({ id, name, price }) => ({ value: id, label: name, detail: formatMoney(price) }));
  const needsService = isCourse && services.data?.length === 0;
  const addServiceAction = { label: 'Add one', isWrite: true, onPress: () => openScreen('ServiceForm') };

  return (
    <FormScreen
      title={`${template.id ? 'Edit' : 'New'} ${noun}`}
      subtitle={template.id ? 'Those already sold do not change' : GROUP_DESCRIPTIONS[group]}
      form={form}
      submit={{ label: `Save ${noun}` }}
    >
      {needsService && (
        <Notice
          message="A course needs a service, and there is none yet."
          action={hasPermission('manageServices') && addServiceAction}
        />
      )}
      <Card>
        <Grid>
          <Field name="name" label="Name" autoFocus={!template.id} />
          {isCourse && (
            <Field
              name="serviceId"
              label="Service"
              as={SelectInput}
              options={serviceOptions}
              emptyMessage="Add a service first, in Services."
            />
          )}
          {isCourse && <Field name="sessions" label="Sessions" as={NumberInput} />}
          {!isCourse && <Field name="creditValue" label="Credit value" hint="What can be spent." as={AmountInput} />}
          <Field name="price" label="Price" hint="What the customer pays for it." as={AmountInput} />
          <Field
            name="validDays"
            label="Valid for"
            hint="Leave this empty for no end date."
            as={NumberInput}
            suffix="days"
          />
        </Grid>
        {saving > 0 && <Notice hue="green" icon="pricetag" message={`The customer saves ${formatMoney(saving)}.`} />}
        {template.id ? (
          <SwitchField
            name="active"
            label="On sale"
            hint="Turn this off to archive it. Those already sold keep working."
          />
        ) : null}
      </Card>
    </FormScreen>
  );
}
