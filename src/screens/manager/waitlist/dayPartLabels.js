export const DAY_PART_LABELS = { any: 'Any time', morning: 'Mornings', afternoon: 'Afternoons', evening: 'Evenings' };
