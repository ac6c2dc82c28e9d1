import { formatBirthday } from '@bluebell/functions/domain/customers/birthday';
import { capitalize } from 'remeda';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Fact from '../../../components/Fact';
import Grid from '../../../components/Grid';

export default function CustomerNotes({ customer }) {
  return (
    <Card>
      <AppText color={customer.notes ? 'text' : 'secondary'} selectable>
        {customer.notes || 'No notes yet.'}
      </AppText>
      <Divider />
      <Fact label="E-mail" value={customer.email} />
      <Grid columns={2} wideColumns={3}>
        <Fact label="Birthday" value={customer.birthday && formatBirthday(customer.birthday)} />
        <Fact label="Gender" value={customer.gender && capitalize(customer.gender)} />
        <Fact label="Offers and news" value={customer.marketingOptIn ? 'Agreed' : 'Not agreed'} />
      </Grid>
    </Card>
  );
}
