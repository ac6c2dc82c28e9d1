import { isBookable } from '@bluebell/functions/domain/availability/performers';
import { useMemo, useState } from 'react';
import { useStaff } from '../../../hooks/useCatalog';
import useIsWide from '../../../hooks/useIsWide';
import useSalon from '../../../hooks/useSalon';

/**
 * Decides whose columns the calendar shows. `allStaff` also holds anyone with one of `appointments`, so that
 * no booking is hidden. Each view keeps its own selection, and an empty one means everyone.
 */
export default function useStaffFilter({ view, appointments, focusedStaffId }) {
  const { member, hasPermission } = useSalon();
  const { data: staff } = useStaff();
  const isWide = useIsWide();
  const [selectedIdsByView, setSelectedIdsByView] = useState({});
  const isFrontDesk = hasPermission('manageAllAppointments');

  const staffLists = useMemo(() => {
    const bookedStaffIds = new Set(appointments.map((appointment) => appointment.staffId));
    const hasAppointments = ({ id }) => bookedStaffIds.has(id);
    const allStaff = isFrontDesk ? staff.filter((other) => isBookable(other) || hasAppointments(other)) : [member];

    // A phone has room for the week of only one person.
    const defaultStaffId = focusedStaffId ?? (allStaff.find(hasAppointments) ?? allStaff[0])?.id;
    const selectedIds = selectedIdsByView[view] ?? (view === 'week' && !isWide ? [defaultStaffId] : []);
    const selectedStaff = allStaff.filter(({ id }) => selectedIds.includes(id));
    return { allStaff, visibleStaff: selectedStaff.length > 0 ? selectedStaff : allStaff };
  }, [appointments, focusedStaffId, isFrontDesk, isWide, member, selectedIdsByView, staff, view]);

  return {
    ...staffLists,
    isMultiple: view === 'day',
    setSelectedIds: (ids) => setSelectedIdsByView({ ...selectedIdsByView, [view]: ids }),
  };
}
