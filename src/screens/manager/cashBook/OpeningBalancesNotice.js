import Notice from '../../../components/Notice';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { LAST_CLOSING_QUERY, OPENING_BALANCES_QUERY } from '../../../services/queries/cashBook';

/** Shown until the first closing, which would record cash that has no opening balance as income. */
export default function OpeningBalancesNotice() {
  const { openScreen } = useAppNavigation();
  const { data: lastClosing } = useLiveQuery(LAST_CLOSING_QUERY);
  const { data: openingBalances } = useLiveQuery(lastClosing === null && OPENING_BALANCES_QUERY);
  if (openingBalances !== null) return null;

  return (
    <Notice
      hue="blue"
      icon="flag"
      message="Start with what your drawer and bank held before Bluebell."
      action={{ label: 'Set balances', isWrite: true, onPress: () => openScreen('OpeningBalances') }}
    />
  );
}
