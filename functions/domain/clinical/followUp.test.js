import { findFollowUpVisit, getFollowUpRange } from './followUp.js';

describe('getFollowUpRange', () => {
  test('covers six days on each side of the follow-up day', () => {
    const note = { day: '2026-12-21', content: { followUpDay: '2027-01-04' } };

    expect(getFollowUpRange(note)).toEqual({ fromDay: '2026-12-29', toDay: '2027-01-10' });
  });

  test('starts after the day of the note', () => {
    const note = { day: '2026-12-28', content: { followUpDay: '2026-12-30' } };

    expect(getFollowUpRange(note).fromDay).toBe('2026-12-29');
  });
});

describe('findFollowUpVisit', () => {
  test('returns the visit nearest to the follow-up day', () => {
    const visits = ['2027-01-01', '2027-01-05', '2027-01-08'].map((day) => ({ day, status: 'confirmed' }));

    expect(findFollowUpVisit(visits, '2027-01-04').day).toBe('2027-01-05');
  });

  test.each(['cancelled', 'no_show'])('ignores a visit with status %s', (status) => {
    expect(findFollowUpVisit([{ day: '2027-01-04', status }], '2027-01-04')).toBeUndefined();
  });
});
