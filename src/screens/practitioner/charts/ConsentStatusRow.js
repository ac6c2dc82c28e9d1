import { hasConsent } from '@bluebell/functions/domain/clinical/consent';
import Button from '../../../components/Button';
import ListRow from '../../../components/ListRow';
import useAppNavigation from '../../../hooks/useAppNavigation';

export default function ConsentStatusRow({ appointment, service }) {
  const { openScreen } = useAppNavigation();
  if (hasConsent(appointment, service.id)) {
    return <ListRow icon="shield-checkmark" hue="green" title="Consent on file" caption={service.name} />;
  }

  const openConsent = () => openScreen('Consent', { appointmentId: appointment.id, serviceId: service.id });
  return (
    <ListRow
      icon="alert-circle"
      hue="orange"
      title="Consent needed"
      caption={service.name}
      trailing={
        <Button
          label="Sign"
          aria-label={`Sign consent to ${service.name}`}
          variant="secondary"
          isCompact
          isWrite
          onPress={openConsent}
        />
      }
    />
  );
}
