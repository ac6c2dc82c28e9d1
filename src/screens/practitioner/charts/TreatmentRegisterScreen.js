import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import { addDays } from '@bluebell/functions/domain/time/days';
import { formatDayRange, formatRelativeDay } from '@bluebell/functions/domain/time/timeText';
import { getDay } from '@bluebell/functions/domain/time/zonedTime';
import { useState } from 'react';
import Button from '../../../components/Button';
import DayRangeSheet from '../../../components/DayRangeSheet';
import Screen from '../../../components/frame/Screen';
import ListRow from '../../../components/ListRow';
import RecordList from '../../../components/RecordList';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useCommandQuery from '../../../hooks/useCommandQuery';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useDisclosure from '../../../hooks/useDisclosure';
import useSalon from '../../../hooks/useSalon';
import { printDocument } from '../../../services/printing';
import { formatNoteTitle } from '../../../utils/clinicalText';
import { createTreatmentRegisterDocument } from '../../../utils/documents/treatmentRegisterDocument';
import { usePractitioner } from '../profiles/usePractitioners';
import { NOTE_STATUS_BADGES } from './noteStatusBadges';

const NO_TREATMENTS_STATE = {
  icon: 'document-text',
  hue: 'purple',
  title: 'No treatments on these dates',
  message: 'Your completed clinical visits and signed notes show here. Try other dates.',
};

export default function TreatmentRegisterScreen() {
  const { business, member, today } = useSalon();
  const { openScreen } = useAppNavigation();
  const directory = useCustomerDirectory();
  const { data: doctor } = usePractitioner(member.id);
  const rangeSheet = useDisclosure();
  const [range, setRange] = useState({ fromDay: addDays(today, -29), toDay: today });
  const registerQuery = useCommandQuery('getTreatmentRegister', range);

  const rows = directory.data && registerQuery.data?.rows;
  const printRegister = useAsyncAction(() =>
    printDocument(
      createTreatmentRegisterDocument({ business, doctor, range, rows, getCustomerName: directory.getName }),
    ),
  );

  function renderRow({ at, customerId, services, content }) {
    return (
      <ListRow
        avatarName={directory.getName(customerId)}
        title={directory.getName(customerId)}
        caption={joinCaption(formatRelativeDay(getDay(at, business.timezone), today), formatNoteTitle(services))}
        badge={content ? NOTE_STATUS_BADGES.signed : { label: 'Not signed', hue: 'orange' }}
        onPress={() => openScreen('Chart', { customerId })}
      />
    );
  }

  return (
    <Screen
      title="Treatment register"
      subtitle={joinCaption(member.name, rows && formatCount(rows.length, 'treatment'))}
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
      <Button label={formatDayRange(range)} icon="calendar" variant="secondary" isCompact onPress={rangeSheet.open} />
      <RecordList query={{ ...registerQuery, data: rows }} renderRow={renderRow} empty={NO_TREATMENTS_STATE} />
      {rangeSheet.isOpen && <DayRangeSheet range={range} onChange={setRange} onClose={rangeSheet.close} />}
    </Screen>
  );
}
