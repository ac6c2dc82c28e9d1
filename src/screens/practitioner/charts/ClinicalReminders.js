import { useStaff } from '../../../hooks/useCatalog';
import useSalon from '../../../hooks/useSalon';
import LicenceWarnings from '../profiles/LicenceWarnings';
import NotesToSignCard from './NotesToSignCard';

/** The Dashboard's clinical section. It reads nothing in a business without doctors. */
export default function ClinicalReminders() {
  const { hasPermission } = useSalon();
  const hasDoctors = useStaff().active.some((member) => member.isDoctor);
  if (!hasDoctors || !hasPermission('readCharts')) return null;

  return (
    <>
      <LicenceWarnings />
      {hasPermission('writeCharts') && <NotesToSignCard />}
    </>
  );
}
