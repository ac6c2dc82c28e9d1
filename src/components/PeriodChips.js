import useDisclosure from '../hooks/useDisclosure';
import { toOptions } from '../utils/options';
import ChipGroup from './ChipGroup';
import DayRangeSheet from './DayRangeSheet';

const PRESET_OPTIONS = toOptions({
  today: 'Today',
  week: '7 days',
  month: 'Month',
  lastMonth: 'Last month',
  year: 'Year',
  custom: 'Custom',
});

/** Chooses the days of `period`, a result of usePeriod. */
export default function PeriodChips({ period }) {
  const sheet = useDisclosure();
  return (
    <>
      <ChipGroup
        label="Period"
        options={PRESET_OPTIONS}
        value={period.preset}
        onChange={(preset) => (preset === 'custom' ? sheet.open() : period.setPreset(preset))}
        isScrollable
      />
      {sheet.isOpen && <DayRangeSheet range={period.range} onChange={period.setRange} onClose={sheet.close} />}
    </>
  );
}
