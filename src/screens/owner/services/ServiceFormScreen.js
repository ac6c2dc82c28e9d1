import QueryScreen from '../../../components/frame/QueryScreen';
import { useServices } from '../../../hooks/useCatalog';
import { getRecordQuery } from '../../../utils/recordQuery';
import ServiceForm from './ServiceForm';

export default function ServiceFormScreen({ id }) {
  const services = useServices();
  if (!id) return <ServiceForm />;
  return (
    <QueryScreen title="Edit service" isNarrow query={getRecordQuery(services, id)}>
      {(service) => <ServiceForm service={service} />}
    </QueryScreen>
  );
}
