import { formatInterval } from '@bluebell/functions/domain/availability/conflictText';
import { joinCaption } from '@bluebell/functions/domain/text';
import { MINUTE_MS } from '@bluebell/functions/domain/time/durations';
import { formatDuration, formatTime } from '@bluebell/functions/domain/time/timeText';
import { StyleSheet } from 'react-native';
import { unique } from 'remeda';
import Card from '../../../../components/Card';
import CustomerRow from '../../../../components/customers/CustomerRow';
import Divider from '../../../../components/Divider';
import Fact from '../../../../components/Fact';
import Grid from '../../../../components/Grid';
import Stack from '../../../../components/Stack';
import { APPOINTMENT_STATUS_DISPLAY } from '../../../../constants/appointmentStatuses';
import { SPACE } from '../../../../constants/layout';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import { useNamedRecords, useStaff } from '../../../../hooks/useCatalog';
import useCustomerDirectory from '../../../../hooks/useCustomerDirectory';
import useLiveQuery from '../../../../hooks/useLiveQuery';
import useSalon from '../../../../hooks/useSalon';
import { ROOMS_QUERY } from '../../../../services/queries/calendar';
import { buildCustomerQuery } from '../../../../services/queries/customers';

export default function AppointmentSummary({ appointment }) {
  const { business } = useSalon();
  const { openScreen } = useAppNavigation();
  const { getEntry, getName } = useCustomerDirectory();
  const staff = useStaff();
  const { customerId, staffId, start, end, cleanupEnd, status, source, seriesId, roomBookings, note } = appointment;
  const { data: customer } = useLiveQuery(buildCustomerQuery(customerId));
  const rooms = useNamedRecords(roomBookings.length > 0 && ROOMS_QUERY);

  const roomNames = unique(roomBookings.map(({ roomId }) => rooms.byId[roomId]?.name)).filter(Boolean);
  const bookingText = joinCaption(source === 'customer_app' && 'Online', seriesId && 'Part of a series');
  return (
    <Card gap={SPACE.sm}>
      <CustomerRow
        customer={{ ...getEntry(customerId), name: getName(customerId) }}
        badge={APPOINTMENT_STATUS_DISPLAY[status]}
        onPress={() => openScreen('Customer', { id: customerId })}
      />
      <Divider />
      <Stack style={styles.facts}>
        <Grid columns={2}>
          <Fact label="Time" value={formatInterval(appointment, business.timezone)} />
          <Fact label="With" value={staff.byId[staffId]?.name} />
          <Fact label="Length" value={formatDuration((end - start) / MINUTE_MS)} />
          {cleanupEnd > end && <Fact label="Clean-up until" value={formatTime(cleanupEnd, business.timezone)} />}
          {roomNames.length > 0 && <Fact label="Room" value={roomNames.join(', ')} />}
          {bookingText ? <Fact label="Booking" value={bookingText} /> : null}
        </Grid>
        {note ? <Fact label="Note" value={note} /> : null}
        {customer?.notes ? <Fact label="About the customer" value={customer.notes} /> : null}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { paddingTop: SPACE.xs },
});
