import { joinCaption } from '@bluebell/functions/domain/text';
import { formatRelativeDateTime } from '@bluebell/functions/domain/time/timeText';
import ListRow from '../../../components/ListRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useStaff } from '../../../hooks/useCatalog';
import useSalon from '../../../hooks/useSalon';
import { getSourceRoute } from '../../../utils/sourceRoutes';
import ACTIVITY_ACTIONS from './activityActions';

// Prevents a line break between a minus sign and the currency symbol after it.
const WORD_JOINER = '\u2060';

export default function ActivityRow({ entry }) {
  const { business, today } = useSalon();
  const { openScreen } = useAppNavigation();
  const author = useStaff().byId[entry.byStaffId];

  const { icon, hue } = ACTIVITY_ACTIONS[entry.action];
  const route = getSourceRoute(entry);
  const byline = joinCaption(author?.name, formatRelativeDateTime(entry.at, business.timezone, today));

  return (
    <ListRow
      icon={icon}
      hue={hue}
      title={entry.summary.replaceAll('−', `−${WORD_JOINER}`)}
      maxTitleLines={6}
      caption={entry.reason ? `${byline}\n“${entry.reason}”` : byline}
      onPress={route && (() => openScreen(route.name, route.params))}
    />
  );
}
