import { joinCaption } from '@bluebell/functions/domain/text';
import { formatRelativeDateTime } from '@bluebell/functions/domain/time/timeText';
import { getDay, getDayStart } from '@bluebell/functions/domain/time/zonedTime';
import { useFormikContext } from 'formik';
import Button from '../../../../components/Button';
import { useStaff } from '../../../../hooks/useCatalog';
import useCommand from '../../../../hooks/useCommand';
import useSalon from '../../../../hooks/useSalon';
import { showToast } from '../../../../store/feedback';

/** Fills in the earliest free time, from the form's day on, of anyone who performs the services. */
export default function FirstAvailableButton() {
  const { business, member, today, hasPermission } = useSalon();
  const { timezone } = business;
  const { values, setValues } = useFormikContext();
  const staff = useStaff();
  const search = useCommand('findFirstAvailable');

  async function selectFirstAvailable() {
    const result = await search.run({
      serviceIds: values.serviceIds,
      staffId: hasPermission('manageAllAppointments') ? null : member.id,
      notBefore: getDayStart(values.day, timezone),
    });
    if (!result) return;
    const { start, staffId } = result;
    const day = getDay(start, timezone);
    setValues((currentValues) => ({ ...currentValues, day, start, staffId }));
    showToast(joinCaption(staff.byId[staffId].name, formatRelativeDateTime(start, timezone, today)));
  }

  return (
    <Button
      label="First available"
      icon="flash"
      variant="secondary"
      isCompact
      isWrite
      disabled={values.serviceIds.length === 0}
      isBusy={search.isBusy}
      onPress={selectFirstAvailable}
    />
  );
}
