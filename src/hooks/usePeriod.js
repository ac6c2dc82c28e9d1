import { getCustomPeriod, getPresetPeriod } from '@bluebell/functions/domain/reports/periods';
import { dayRangeSchema } from '@bluebell/functions/domain/reports/schemas';
import { useMemo, useState } from 'react';
import useSalon from './useSalon';

/**
 * The days that a screen shows: `{ preset, range, previousRange, setPreset, setRange }`.
 * `initialRange` may come from a URL, and is ignored unless it is valid.
 */
export default function usePeriod(defaultPreset, initialRange) {
  const { today } = useSalon();
  const [{ preset, customRange }, setSelection] = useState(() => {
    const { data: validRange } = dayRangeSchema.safeParse(initialRange);
    return { preset: validRange ? 'custom' : defaultPreset, customRange: validRange };
  });

  return useMemo(
    () => ({
      preset,
      ...(customRange ? getCustomPeriod(customRange) : getPresetPeriod(preset, today)),
      setPreset: (newPreset) => setSelection({ preset: newPreset }),
      setRange: (range) => setSelection({ preset: 'custom', customRange: range }),
    }),
    [customRange, preset, today],
  );
}
