import { listBookedServices } from '@bluebell/functions/domain/appointments/appointmentRecord';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDuration } from '@bluebell/functions/domain/time/timeText';
import { View } from 'react-native';
import Button from '../../../components/Button';
import InputButton from '../../../components/form/InputButton';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import OptionSheet from '../../../components/overlay/OptionSheet';
import Row from '../../../components/Row';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useCatalog';
import useSalon from '../../../hooks/useSalon';
import { getServiceSymbol } from '../../../utils/catalogDisplay';

function formatServiceCaption(service) {
  return joinCaption(formatDuration(service.durationMin), service.category, service.isClinical && 'Doctor only');
}

/**
 * `value` is an ordered list of service ids. `sheet` is the picker's disclosure, so that a form can open it.
 * Services among `bookedItems` show the price at which they were booked.
 */
export default function ServicesInput({ label, value, onChange, error, sheet, bookedItems }) {
  const { formatMoney, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const catalog = useServices();
  const services = listBookedServices({ serviceIds: value, servicesById: catalog.byId, bookedItems });
  const options = catalog.active.map((service) => ({
    value: service.id,
    label: service.name,
    caption: formatServiceCaption(service),
    detail: formatMoney(service.price),
    ...getServiceSymbol(service),
  }));

  function renderService(service, index) {
    const removeService = () => onChange(value.filter((_, otherIndex) => otherIndex !== index));
    return (
      <ListRow
        key={index}
        {...getServiceSymbol(service)}
        title={service.name}
        caption={formatServiceCaption(service)}
        value={formatMoney(service.price)}
        trailing={<IconButton icon="close" label={`Remove ${service.name}`} variant="plain" onPress={removeService} />}
      />
    );
  }

  if (catalog.data && options.length === 0 && value.length === 0 && hasPermission('manageServices')) {
    return (
      <Button
        label="Add your first service"
        icon="add"
        variant="secondary"
        isCompact
        isWrite
        onPress={() => openScreen('ServiceForm')}
      />
    );
  }
  return (
    <View>
      {services.map(renderService)}
      {services.length === 0 ? (
        <InputButton label={label} placeholder="Choose a service" error={error} onPress={sheet.open} />
      ) : (
        <Row>
          <Button variant="link" icon="add-circle" label="Add a service" onPress={sheet.open} />
        </Row>
      )}
      {sheet.isOpen && (
        <OptionSheet
          title="Choose a service"
          options={options}
          emptyMessage="There are no services yet. The owner adds them under Services."
          onSelect={(serviceId) => onChange([...value, serviceId])}
          onClose={sheet.close}
        />
      )}
    </View>
  );
}
