import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';
import { CHECK_DISPLAY } from './checkDisplay';
import { getFindingRoute } from './findingRoute';
import { describeFinding, getFindingTitle } from './findingText';

export default function FindingsCard({ result: { check, findings, findingCount } }) {
  const { formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const { icon, title } = CHECK_DISPLAY[check];

  function renderFinding(finding, index) {
    const route = getFindingRoute(finding);
    return (
      <ListRow
        key={index}
        icon={icon}
        hue="red"
        title={getFindingTitle(finding)}
        caption={describeFinding(finding, formatMoney)}
        onPress={route ? () => openScreen(route.name, route.params) : undefined}
      />
    );
  }

  const isTruncated = findingCount > findings.length;
  return (
    <ListCard title={isTruncated ? `${title}: first ${findings.length} of ${findingCount}` : title}>
      {findings.map(renderFinding)}
    </ListCard>
  );
}
