import { formatCount } from '@bluebell/functions/domain/text';
import { addDays } from '@bluebell/functions/domain/time/days';
import { DAYS_PER_WEEK } from '@bluebell/functions/domain/time/durations';
import { useState } from 'react';
import Button from '../../../../components/Button';
import Chip from '../../../../components/Chip';
import DateInput from '../../../../components/form/DateInput';
import Labeled from '../../../../components/form/Labeled';
import Sheet from '../../../../components/overlay/Sheet';
import Row from '../../../../components/Row';
import useSalon from '../../../../hooks/useSalon';

const SHORTCUT_WEEK_COUNTS = [1, 2, 3, 4, 6, 8];

export default function GoToDateSheet({ day, onChange, onClose }) {
  const { today } = useSalon();
  const [draftDay, setDraftDay] = useState(day);

  function showDay(newDay) {
    onClose();
    onChange(newDay);
  }

  return (
    <Sheet
      title="Go to date"
      onClose={onClose}
      footer={<Button label="Show this date" onPress={() => showDay(draftDay)} />}
    >
      <Labeled label="Date">
        <DateInput label="Date" value={draftDay} onChange={setDraftDay} />
      </Labeled>
      <Row wrap>
        {SHORTCUT_WEEK_COUNTS.map((weekCount) => (
          <Chip
            key={weekCount}
            label={`In ${formatCount(weekCount, 'week')}`}
            onPress={() => showDay(addDays(today, weekCount * DAYS_PER_WEEK))}
          />
        ))}
      </Row>
    </Sheet>
  );
}
