import { formatInterval } from '@bluebell/functions/domain/availability/conflictText';
import { getVisitTimes } from '@bluebell/functions/domain/availability/visitTimes';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDay, formatTime } from '@bluebell/functions/domain/time/timeText';
import Card from '../../../../components/Card';
import CustomerInput from '../../../../components/customers/CustomerInput';
import CustomerPickerSheet from '../../../../components/customers/CustomerPickerSheet';
import Field from '../../../../components/form/Field';
import FormScreen from '../../../../components/form/FormScreen';
import SubmitButton from '../../../../components/form/SubmitButton';
import SwitchField from '../../../../components/form/SwitchField';
import Grid from '../../../../components/Grid';
import Notice from '../../../../components/Notice';
import Stack from '../../../../components/Stack';
import useDisclosure from '../../../../hooks/useDisclosure';
import useSalon from '../../../../hooks/useSalon';
import CustomerNotices from '../CustomerNotices';
import ServicesInput from '../ServicesInput';
import SeriesCard from './SeriesCard';
import StaffField from './StaffField';
import StartCard from './StartCard';
import useAppointmentForm from './useAppointmentForm';
import useBookingAvailability from './useBookingAvailability';

function getSubmitLabel({ id, isWalkIn, repeat }) {
  if (id) return 'Save appointment';
  if (isWalkIn) return 'Book and check in';
  return repeat ? 'Book the series' : 'Book appointment';
}

function formatSummary({ day, start, serviceIds }, services, timezone) {
  const dayText = formatDay(day, 'EEEE d MMMM');
  if (!start) return dayText;
  const timeText =
    serviceIds.length > 0 ? formatInterval(getVisitTimes(start, services), timezone) : formatTime(start, timezone);
  return joinCaption(dayText, timeText);
}

export default function AppointmentForm({ appointment, params }) {
  const { business } = useSalon();
  const { form, staff } = useAppointmentForm({ appointment, params });
  const { values } = form;
  const availability = useBookingAvailability({ values, staff, bookedItems: appointment?.items });
  // From a slot, each picker opens by itself: slot, customer, service and Book make four taps.
  const customerSheet = useDisclosure(Boolean(values.start || params.staffId) && !values.customerId);
  const serviceSheet = useDisclosure();

  function selectCustomer(customerId) {
    form.setFieldValue('customerId', customerId);
    if (values.serviceIds.length === 0) serviceSheet.open();
  }

  // While saving, the new appointment can reach the calendar before the reply, and would clash with itself.
  const hasWarning = availability.conflictTexts.length > 0 && !form.isSubmitting && !form.isSaved();
  return (
    <FormScreen
      title={appointment ? 'Edit appointment' : 'New appointment'}
      subtitle={formatSummary(values, availability.services, business.timezone)}
      form={form}
      footer={
        <>
          {hasWarning && <Notice icon="warning" message={availability.conflictTexts[0]} />}
          <SubmitButton label={getSubmitLabel(values)} />
        </>
      }
    >
      <Grid>
        <Card>
          <Field name="customerId" label="Customer" as={CustomerInput} onChange={selectCustomer} />
          {values.customerId ? <CustomerNotices customerId={values.customerId} /> : null}
          <Field
            name="serviceIds"
            label="Services"
            as={ServicesInput}
            sheet={serviceSheet}
            bookedItems={appointment?.items}
          />
          <StaffField staff={staff} availability={availability} />
        </Card>
        <Stack>
          <StartCard availability={availability} />
          {!appointment && !values.isWalkIn && <SeriesCard availability={availability} />}
          {appointment?.seriesId ? (
            <Card>
              <SwitchField
                name="includeFollowing"
                label="Change the later visits too"
                hint="They move by the same number of days, to the same time and person."
              />
            </Card>
          ) : null}
        </Stack>
      </Grid>
      <Card>
        <Field name="note" label="Note" placeholder="Optional" />
      </Card>
      {customerSheet.isOpen && <CustomerPickerSheet onSelect={selectCustomer} onClose={customerSheet.close} />}
    </FormScreen>
  );
}
