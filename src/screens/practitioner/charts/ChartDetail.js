import { formatBirthday } from '@bluebell/functions/domain/customers/birthday';
import { joinCaption } from '@bluebell/functions/domain/text';
import { randomUUID } from 'expo-crypto';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/frame/Screen';
import Notice from '../../../components/Notice';
import SectionTitle from '../../../components/SectionTitle';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';
import ChartTimeline from './ChartTimeline';
import ExportChartButton from './ExportChartButton';
import MedicalHistoryCard from './MedicalHistoryCard';

export default function ChartDetail({ customer, firstPage, onChanged }) {
  const { hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();

  const { chart, timeline } = firstPage;
  const latestNote = timeline.find((entry) => entry.kind === 'note');
  const canWrite = hasPermission('writeCharts') && !customer.deletedAt;
  const startNote = () => openScreen('VisitNote', { customerId: customer.id, id: randomUUID() });
  const accessLogAction = hasPermission('manageBusiness') && {
    label: 'See who',
    onPress: () => openScreen('ChartAccessLog', { customerId: customer.id }),
  };

  return (
    <Screen
      title={customer.name}
      subtitle={joinCaption('Chart', customer.birthday && `born ${formatBirthday(customer.birthday)}`)}
      isNarrow
      actions={<ExportChartButton customer={customer} />}
      addAction={canWrite && { label: 'New note', onPress: startNote }}
    >
      <MedicalHistoryCard customerId={customer.id} chart={chart} isEditable={canWrite} onChanged={onChanged} />
      <SectionTitle title="Notes and consent" />
      {timeline.length === 0 && (
        <EmptyState
          icon="document-text"
          hue="purple"
          title="No notes yet"
          message="Visit notes and signed consent will show here, newest first."
          action={canWrite && { label: 'Write a note', isWrite: true, onPress: startNote }}
        />
      )}
      <ChartTimeline customer={customer} page={firstPage} expandedNoteId={latestNote?.id} onChanged={onChanged} />
      <Notice hue="blue" icon="eye" message="Opening a chart is logged." action={accessLogAction} />
    </Screen>
  );
}
