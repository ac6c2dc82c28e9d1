import Chip from '../../../../components/Chip';
import OptionSheet from '../../../../components/overlay/OptionSheet';
import useDisclosure from '../../../../hooks/useDisclosure';

const EVERYONE_OPTION = { value: null, label: 'Everyone', icon: 'people' };

export default function StaffFilterChip({ staffFilter }) {
  const { allStaff, visibleStaff, isMultiple, setSelectedIds } = staffFilter;
  const sheet = useDisclosure();
  const isFiltered = visibleStaff.length < allStaff.length;
  const selectedIds = isFiltered ? visibleStaff.map((member) => member.id) : [];
  const selectionText = visibleStaff.length === 1 ? visibleStaff[0].name : `${visibleStaff.length} people`;

  function handleSelect(staffId) {
    if (staffId === EVERYONE_OPTION.value) setSelectedIds([]);
    else if (!isMultiple) setSelectedIds([staffId]);
    else if (selectedIds.includes(staffId)) setSelectedIds(selectedIds.filter((id) => id !== staffId));
    else setSelectedIds([...selectedIds, staffId]);
  }

  const label = isFiltered ? selectionText : EVERYONE_OPTION.label;
  return (
    <>
      <Chip
        icon="people"
        label={label}
        aria-label={`Show staff: ${label}`}
        isSelected={isFiltered}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title="Show staff"
          options={[EVERYONE_OPTION, ...allStaff.map(({ id, name }) => ({ value: id, label: name, avatarName: name }))]}
          selectedValues={isFiltered ? selectedIds : [EVERYONE_OPTION.value]}
          isMultiple={isMultiple}
          onSelect={handleSelect}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
