import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import { formatDayRange } from '@bluebell/functions/domain/time/timeText';
import { reverse } from 'remeda';
import Button from '../../../components/Button';
import Screen from '../../../components/frame/Screen';
import PeriodChips from '../../../components/PeriodChips';
import RecordList from '../../../components/RecordList';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useCommandQuery from '../../../hooks/useCommandQuery';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import usePeriod from '../../../hooks/usePeriod';
import useSalon from '../../../hooks/useSalon';
import { printDocument } from '../../../services/printing';
import { createTreatmentRegisterDocument } from '../../../utils/documents/treatmentRegisterDocument';
import { usePractitioner } from '../profiles/usePractitioners';
import VisitRow from '../profiles/VisitRow';
import { NOTE_STATUS_BADGES } from './noteStatusBadges';

const UNSIGNED_BADGE = { label: 'Not signed', hue: 'orange' };
const NO_TREATMENTS_STATE = {
  icon: 'document-text',
  hue: 'purple',
  title: 'No treatments on these dates',
  message: 'Your clinical treatments and signed notes show here. Try other dates.',
};

export default function TreatmentRegisterScreen() {
  const { business, member } = useSalon();
  const { openScreen } = useAppNavigation();
  const directory = useCustomerDirectory();
  const { data: doctor } = usePractitioner(member.id);
  const period = usePeriod('month');
  const { range } = period;
  const registerQuery = useCommandQuery('getTreatmentRegister', range);

  const rows = directory.data && registerQuery.data?.rows;
  const printRegister = useAsyncAction(() =>
    printDocument(
      createTreatmentRegisterDocument({ business, doctor, range, rows, getCustomerName: directory.getName }),
    ),
  );

  function renderRow({ id, appointmentId, at, customerId, services, content }) {
    const noteAddress = appointmentId ? { customerId, appointmentId } : { customerId, id };
    return (
      <VisitRow
        customerId={customerId}
        at={at}
        services={services}
        badge={content ? NOTE_STATUS_BADGES.signed : UNSIGNED_BADGE}
        onPress={() => (content ? openScreen('Chart', { customerId }) : openScreen('VisitNote', noteAddress))}
      />
    );
  }

  return (
    <Screen
      title="Treatment register"
      subtitle={joinCaption(formatDayRange(range), rows && formatCount(rows.length, 'treatment'))}
      isScrollable={false}
      isNarrow
      footer={
        <Button
          label="Print register"
          icon="print"
          disabled={!rows || !doctor}
          isBusy={printRegister.isBusy}
          onPress={printRegister.run}
        />
      }
    >
      <PeriodChips period={period} />
      <RecordList
        query={{ ...registerQuery, data: rows && reverse(rows) }}
        renderRow={renderRow}
        empty={NO_TREATMENTS_STATE}
      />
    </Screen>
  );
}
