import { catchRefusal } from '../refusal.js';
import { getReusableContent, MAX_AMENDMENTS, planAmendment } from './visitNote.js';

describe('getReusableContent', () => {
  test('omits the fields that describe one visit only', () => {
    const previousContent = { procedure: 'Laser', findings: 'Redness', lot: 'A1', adverseEvents: 'Swelling' };

    expect(getReusableContent(previousContent, {})).toEqual({ procedure: 'Laser' });
  });

  test('omits the fields that the doctor has already typed', () => {
    expect(getReusableContent({ procedure: 'Laser', dose: '12 J' }, { dose: '14 J' })).toEqual({ procedure: 'Laser' });
  });
});

test('planAmendment refuses an amendment past the limit', () => {
  const note = { authorStaffId: 'dana', status: 'signed', amendments: Array(MAX_AMENDMENTS).fill({}) };

  const { refusal } = catchRefusal(() => planAmendment({ note, text: 'More', author: { id: 'dana' }, now: 0 }));

  expect(refusal.reason).toBe('amendment_limit_reached');
});
