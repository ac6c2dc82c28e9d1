import { catchRefusal } from '../refusal.js';
import { getReusableContent, MAX_AMENDMENTS, planAmendment } from './visitNote.js';

describe('getReusableContent', () => {
  const createNote = (content, amendments = []) => ({ content, amendments });

  test('omits the fields that describe one visit only', () => {
    const previousContent = { procedure: 'Laser', findings: 'Redness', lot: 'A1', adverseEvents: 'Swelling' };

    expect(getReusableContent(createNote(previousContent), {})).toEqual({ procedure: 'Laser' });
  });

  test('omits the fields that the doctor has already typed', () => {
    const previousNote = createNote({ procedure: 'Laser', dose: '12 J' });

    expect(getReusableContent(previousNote, { dose: '14 J' })).toEqual({ procedure: 'Laser' });
  });

  test('copies nothing from an amended note', () => {
    const previousNote = createNote({ dose: '44 units' }, [{ text: 'The dose was 46 units' }]);

    expect(getReusableContent(previousNote, {})).toEqual({});
  });
});

test('planAmendment refuses an amendment past the limit', () => {
  const note = { authorStaffId: 'dana', status: 'signed', amendments: Array(MAX_AMENDMENTS).fill({}) };

  const { refusal } = catchRefusal(() => planAmendment({ note, text: 'More', author: { id: 'dana' }, now: 0 }));

  expect(refusal.reason).toBe('amendment_limit_reached');
});
