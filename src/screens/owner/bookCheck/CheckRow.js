import { formatCount } from '@bluebell/functions/domain/text';
import ListRow from '../../../components/ListRow';
import { CHECK_DISPLAY } from './checkDisplay';

function getBadge({ isDone, checkedCount, totalCount, findingCount }) {
  if (findingCount > 0) return { label: formatCount(findingCount, 'disagrees', 'disagree'), hue: 'red' };
  if (isDone && checkedCount === 0) return { label: 'None yet', hue: 'grey' };
  if (isDone) return { label: formatCount(checkedCount, 'agrees', 'agree'), hue: 'green' };
  return checkedCount > 0 ? { label: `${checkedCount} of ${totalCount}`, hue: 'blue' } : null;
}

export default function CheckRow({ result }) {
  const badge = getBadge(result);
  return <ListRow {...CHECK_DISPLAY[result.check]} hue={badge?.hue} badge={badge} />;
}
