import { countDaysBetween } from '@bluebell/functions/domain/time/days';
import { useState } from 'react';
import Button from './Button';
import DateInput from './form/DateInput';
import Labeled from './form/Labeled';
import Sheet from './overlay/Sheet';

const MAX_DAY_COUNT = 366;

function getRangeError({ fromDay, toDay }) {
  if (toDay < fromDay) return 'Choose a day on or after the first';
  return countDaysBetween(fromDay, toDay) >= MAX_DAY_COUNT ? 'Choose a range of one year or less' : undefined;
}

/** Edits `range`, which is `{ fromDay, toDay }` with both ends included. */
export default function DayRangeSheet({
  title = 'Choose dates',
  confirmLabel = 'Show these dates',
  range,
  onChange,
  onClose,
}) {
  const [fromDay, setFromDay] = useState(range.fromDay);
  const [toDay, setToDay] = useState(range.toDay);
  const [chosenToDay, setChosenToDay] = useState(range.toDay);
  const error = getRangeError({ fromDay, toDay });

  // A typed date passes through other values, so `toDay` follows a later `fromDay` and then returns to `chosenToDay`.
  function selectFromDay(day) {
    setFromDay(day);
    setToDay(day > chosenToDay ? day : chosenToDay);
  }

  function selectToDay(day) {
    setToDay(day);
    setChosenToDay(day);
  }

  function applyRange() {
    onClose();
    onChange({ fromDay, toDay });
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={confirmLabel} disabled={Boolean(error)} onPress={applyRange} />}
    >
      <Labeled label="From">
        <DateInput label="From" value={fromDay} onChange={selectFromDay} />
      </Labeled>
      <Labeled label="To" error={error}>
        <DateInput label="To" value={toDay} onChange={selectToDay} error={error} />
      </Labeled>
    </Sheet>
  );
}
