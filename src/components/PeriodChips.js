import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/layout';
import useDisclosure from '../hooks/useDisclosure';
import { toOptions } from '../utils/options';
import ChipGroup from './ChipGroup';
import DayRangeSheet from './DayRangeSheet';
import IconButton from './IconButton';
import OptionSheet from './overlay/OptionSheet';
import Row from './Row';

const CHIP_OPTIONS = toOptions({ today: 'Today', week: '7 days', month: 'Month', year: 'Year' });
const SHEET_OPTIONS = toOptions({
  yesterday: 'Yesterday',
  lastMonth: 'Last month',
  lastYear: 'Last year',
  custom: 'Choose dates',
});

/** Chooses the days of `period`, a result of usePeriod. */
export default function PeriodChips({ period }) {
  const presetSheet = useDisclosure();
  const rangeSheet = useDisclosure();
  const isSheetOptionSelected = SHEET_OPTIONS.some((option) => option.value === period.preset);

  return (
    <Row>
      <View style={styles.chips}>
        <ChipGroup
          label="Period"
          options={CHIP_OPTIONS}
          value={period.preset}
          onChange={period.setPreset}
          isScrollable
        />
      </View>
      <IconButton
        icon="calendar"
        label="Other dates"
        variant={isSheetOptionSelected ? 'onBrand' : 'card'}
        onPress={presetSheet.open}
        style={styles.button}
      />
      {presetSheet.isOpen && (
        <OptionSheet
          title="Other dates"
          options={SHEET_OPTIONS}
          selectedValues={[period.preset]}
          onSelect={(preset) => (preset === 'custom' ? rangeSheet.open() : period.setPreset(preset))}
          onClose={presetSheet.close}
        />
      )}
      {rangeSheet.isOpen && (
        <DayRangeSheet range={period.range} onChange={period.setRange} onClose={rangeSheet.close} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1 },
  button: { borderRadius: RADIUS.pill },
});
