import { isBookable } from '@bluebell/functions/domain/availability/performers';
import { useMemo, useState } from 'react';
import { useStaff } from '../../../hooks/useCatalog';
import useSalon from '../../../hooks/useSalon';

/**
 * Decides whose columns the calendar shows. `allStaff` also holds anyone with one of `appointments`, so that
 * no booking is hidden. Each view keeps its own selection, and an empty one means everyone.
 */
export default function useStaffFilter({ view, appointments }) {
  const { member, hasPermission } = useSalon();
  const { data: staff } = useStaff();
  const [selectedIdsByView, setSelectedIdsByView] = useState({});
  const isFrontDesk = hasPermission('manageAllAppointments');

  const staffLists = useMemo(() => {
    const bookedStaffIds = new Set(appointments.map((appointment) => appointment.staffId));
    const hasAppointments = ({ id }) => bookedStaffIds.has(id);
    const allStaff = isFrontDesk ? staff.filter((other) => isBookable(other) || hasAppointments(other)) : [member];

    const selectedIds = selectedIdsByView[view] ?? [];
    const selectedStaff = allStaff.filter(({ id }) => selectedIds.includes(id));
    if (selectedStaff.length === 0) return { allStaff, visibleStaff: allStaff, visibleAppointments: appointments };

    const visibleAppointments = appointments.filter(({ staffId }) => selectedIds.includes(staffId));
    return { allStaff, visibleStaff: selectedStaff, visibleAppointments };
  }, [appointments, isFrontDesk, member, selectedIdsByView, staff, view]);

  return {
    ...staffLists,
    isMultiple: view === 'day',
    setSelectedIds: (ids) => setSelectedIdsByView({ ...selectedIdsByView, [view]: ids }),
  };
}
