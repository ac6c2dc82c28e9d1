import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';

export default function ClinicalRecordLinks() {
  const { hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();

  return (
    <ListCard title="Clinical records">
      {hasPermission('writeCharts') && (
        <ListRow
          icon="document-text"
          hue="purple"
          title="My treatment register"
          caption="Your treatments for any dates, ready to print"
          onPress={() => openScreen('TreatmentRegister')}
        />
      )}
      {hasPermission('manageBusiness') && (
        <ListRow
          icon="eye"
          hue="purple"
          title="Chart access"
          caption="Who opened which chart, and when"
          onPress={() => openScreen('ChartAccessLog')}
        />
      )}
    </ListCard>
  );
}
