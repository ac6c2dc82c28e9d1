import { omit } from 'remeda';
import Chip from '../../../components/Chip';
import Field from '../../../components/form/Field';
import Labeled from '../../../components/form/Labeled';
import NumberInput from '../../../components/form/NumberInput';
import SelectInput from '../../../components/form/SelectInput';
import Row from '../../../components/Row';
import { useServices } from '../../../hooks/useCatalog';
import useFormField from '../../../hooks/useFormField';
import { toRecordOptions } from '../../../utils/options';

const CONDITIONS = {
  birthdayThisMonth: { label: 'Birthday this month', initialValue: true },
  noVisitDays: { label: 'No recent visit', initialValue: 60 },
  hasActiveCard: { label: 'Has an active card', initialValue: true },
  cardEndingDays: { label: 'Card ending soon', initialValue: 30 },
  serviceId: { label: 'Had a service', initialValue: null },
};

export default function AudienceFields() {
  const { value: filter, onChange: setFilter } = useFormField('filter');
  const services = useServices();
  const conditionCount = Object.keys(filter).length;

  function toggleCondition(name) {
    setFilter(name in filter ? omit(filter, [name]) : { ...filter, [name]: CONDITIONS[name].initialValue });
  }

  function renderChip({ label, isSelected, onPress }) {
    return (
      <Chip
        key={label}
        role="checkbox"
        aria-checked={isSelected}
        label={label}
        isSelected={isSelected}
        onPress={onPress}
      />
    );
  }

  return (
    <>
      <Labeled label="Audience" hint={conditionCount > 1 && 'A customer must match all of these.'}>
        <Row wrap>
          {renderChip({ label: 'Everyone', isSelected: conditionCount === 0, onPress: () => setFilter({}) })}
          {Object.entries(CONDITIONS).map(([name, { label }]) =>
            renderChip({ label, isSelected: name in filter, onPress: () => toggleCondition(name) }),
          )}
        </Row>
      </Labeled>
      {'noVisitDays' in filter && (
        <Field
          name="filter.noVisitDays"
          label="No visit in"
          hint="Someone who has never visited counts from the day you added them."
          as={NumberInput}
          suffix="days"
        />
      )}
      {'cardEndingDays' in filter && (
        <Field name="filter.cardEndingDays" label="Card ends within" as={NumberInput} suffix="days" />
      )}
      {'serviceId' in filter && (
        <Field
          name="filter.serviceId"
          label="Service"
          as={SelectInput}
          options={toRecordOptions(services.data ?? [])}
        />
      )}
    </>
  );
}
