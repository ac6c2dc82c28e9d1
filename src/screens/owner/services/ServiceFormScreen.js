import QueryScreen from '../../../components/frame/QueryScreen';
import { useServices } from '../../../hooks/useCatalog';
import ServiceForm from './ServiceForm';

export default function ServiceFormScreen({ id }) {
  const services = useServices();
  if (!id) return <ServiceForm />;
  return (
    <QueryScreen
      title="Edit service"
      isNarrow
      query={{ ...services, data: services.data && (services.byId[id] ?? null) }}
    >
      {(service) => <ServiceForm service={service} />}
    </QueryScreen>
  );
}
