import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import { useState } from 'react';
import Icon from '../../../components/Icon';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Touchable from '../../../components/Touchable';
import { useStaff } from '../../../hooks/useCatalog';
import { formatNoteTitle } from '../../../utils/clinicalText';
import { NOTE_STATUS_BADGES } from './noteStatusBadges';
import VisitNoteBody from './VisitNoteBody';

const AMENDED_BADGE = { label: 'Amended', hue: 'purple' };

export default function VisitNoteCard({ title, note, isInitiallyExpanded = true, isReadOnly, onChanged }) {
  const staff = useStaff();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <ListCard title={title}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          icon="document-text"
          hue="purple"
          title={formatNoteTitle(note.services)}
          caption={joinCaption(formatDay(note.day, 'd MMM yyyy'), staff.byId[note.authorStaffId]?.name)}
          badge={note.amendments.length > 0 ? AMENDED_BADGE : NOTE_STATUS_BADGES[note.status]}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />}
        />
      </Touchable>
      {isExpanded && <VisitNoteBody note={note} isReadOnly={isReadOnly} onChanged={onChanged} />}
    </ListCard>
  );
}
