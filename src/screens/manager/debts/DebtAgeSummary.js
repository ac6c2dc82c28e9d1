import { sumAmounts } from '@bluebell/functions/domain/money/arithmetic';
import { formatCount } from '@bluebell/functions/domain/text';
import { sumBy } from 'remeda';
import Card from '../../../components/Card';
import Fact from '../../../components/Fact';
import Grid from '../../../components/Grid';
import MoneyCard from '../../../components/MoneyCard';
import QueryView from '../../../components/QueryView';
import Skeleton from '../../../components/Skeleton';
import useDebtAges from '../../../hooks/useDebtAges';
import useSalon from '../../../hooks/useSalon';

export default function DebtAgeSummary() {
  const { formatMoney } = useSalon();
  const agesQuery = useDebtAges();

  function renderBuckets(buckets) {
    const invoiceCount = sumBy(buckets, (bucket) => bucket.count);
    return (
      <>
        <MoneyCard
          label="Owed to you"
          value={formatMoney(sumAmounts(buckets))}
          caption={formatCount(invoiceCount, 'unpaid invoice')}
        />
        <Card>
          <Grid columns={2} wideColumns={4}>
            {buckets.map(({ label, amount }) => (
              <Fact key={label} label={label} value={formatMoney(amount)} color={amount > 0 ? 'text' : 'muted'} />
            ))}
          </Grid>
        </Card>
      </>
    );
  }

  return (
    <QueryView query={agesQuery} skeleton={<Skeleton blockHeights={[114, 114]} rowCount={0} />}>
      {renderBuckets}
    </QueryView>
  );
}
