import { useFormikContext } from 'formik';
import ChipGroup from '../../../../components/ChipGroup';
import Field from '../../../../components/form/Field';
import SelectInput from '../../../../components/form/SelectInput';
import { useStaff } from '../../../../hooks/useCatalog';

const MAX_CHIP_COUNT = 8;
const ANYONE_OPTION = { value: null, label: 'Anyone' };

export default function StaffField({ staff, availability }) {
  const { values, setValues } = useFormikContext();
  const { byId: staffById } = useStaff();
  const { staffId, start, isWalkIn } = values;
  const { performerIds, lacksLicence, listFreeStaffIds } = availability;
  const availableIds = start ? listFreeStaffIds(start) : performerIds;
  const hasChips = staff.length <= MAX_CHIP_COUNT;

  function toOption({ id, name }) {
    const isAvailable = availableIds.includes(id);
    const marker = hasChips ? { isDimmed: !isAvailable } : { caption: isAvailable ? undefined : 'Not available' };
    return { value: id, label: name, ...marker };
  }

  function getHint() {
    const member = staffById[staffId];
    if (member && !member.active) return `${member.name} has left the team. Choose someone else.`;
    if (staffId && !performerIds.includes(staffId)) {
      return lacksLicence ? 'They have no valid licence on this day.' : 'They are not listed for these services.';
    }
    const isNobodyFree = start && !staffId && availableIds.length === 0;
    return isNobodyFree ? 'Nobody is free at this time. You can still choose someone.' : undefined;
  }

  // With "Anyone", picking a time decides who it is.
  const selectStaff = (newStaffId) => setValues({ ...values, staffId: newStaffId, start: newStaffId && start });

  const hasAnyoneOption = staff.length > 1 && !isWalkIn;
  return (
    <Field
      name="staffId"
      label="Staff member"
      hint={getHint()}
      as={hasChips ? ChipGroup : SelectInput}
      options={[...(hasAnyoneOption ? [ANYONE_OPTION] : []), ...staff.map(toOption)]}
      onChange={selectStaff}
    />
  );
}
