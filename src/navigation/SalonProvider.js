import { formatMoney } from '@bluebell/functions/domain/money/amountText';
import { hasPermission } from '@bluebell/functions/domain/permissions';
import { isReadOnly as isReadOnlyAt } from '@bluebell/functions/domain/subscription/status';
import { SECOND_MS } from '@bluebell/functions/domain/time/durations';
import { getDay } from '@bluebell/functions/domain/time/zonedTime';
import { useMemo } from 'react';
import useNow from '../hooks/useNow';
import { SalonContext } from '../hooks/useSalon';

export default function SalonProvider({ business, member, children }) {
  // Checked every second, so that an open app notices midnight and expiry. Consumers render only on a change.
  const now = useNow(SECOND_MS);
  const today = getDay(now, business.timezone);
  const isReadOnly = isReadOnlyAt(business, now);

  const salon = useMemo(
    () => ({
      business,
      member,
      today,
      isReadOnly,
      hasPermission: (permission) => hasPermission(member, permission),
      formatMoney: (amount) => formatMoney(amount, business),
    }),
    [business, isReadOnly, member, today],
  );
  return <SalonContext value={salon}>{children}</SalonContext>;
}
