import { formatQuantity } from '@bluebell/functions/domain/quantity';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDuration } from '@bluebell/functions/domain/time/timeText';
import AppText from '../../../components/AppText';
import Fact from '../../../components/Fact';
import Labeled from '../../../components/form/Labeled';
import Grid from '../../../components/Grid';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/overlay/Sheet';
import { useNamedRecords, useProducts } from '../../../hooks/useCatalog';
import useSalon from '../../../hooks/useSalon';
import { ROOMS_QUERY } from '../../../services/queries/calendar';
import { formatServiceCommission } from './serviceDisplay';

/** A service's details, for whoever cannot edit it. */
export default function ServiceSheet({ service, onClose }) {
  const { business, formatMoney } = useSalon();
  const products = useProducts().byId;
  const rooms = useNamedRecords(ROOMS_QUERY).byId;
  const { cleanupMin, roomIds, consumables, consentText } = service;

  const describeConsumable = ({ productId, qtyPerSession }) =>
    joinCaption(products[productId]?.name, formatQuantity(qtyPerSession, products[productId]?.unit));

  return (
    <Sheet title={service.name} subtitle={service.category} onClose={onClose}>
      <Grid columns={2}>
        <Fact label="Price" value={formatMoney(service.price)} />
        <Fact label="Duration" value={formatDuration(service.durationMin)} />
        <Fact label="Commission" value={formatServiceCommission(service, business)} />
        {cleanupMin > 0 && <Fact label="Clean-up time" value={formatDuration(cleanupMin)} />}
      </Grid>
      {roomIds.length > 0 && <Fact label="Needs one of" value={joinCaption(...roomIds.map((id) => rooms[id]?.name))} />}
      {consumables.length > 0 && (
        <Fact label="Used per session" value={consumables.map(describeConsumable).join('\n')} />
      )}
      {service.isClinical && (
        <Notice hue="purple" icon="medkit" message="Only a licensed doctor may perform this service." />
      )}
      {consentText ? (
        <Labeled label="Consent text">
          <AppText color="secondary">{consentText}</AppText>
        </Labeled>
      ) : null}
    </Sheet>
  );
}
