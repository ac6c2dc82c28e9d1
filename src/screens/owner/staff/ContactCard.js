import { formatPhone } from '@bluebell/functions/domain/phone';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import Card from '../../../components/Card';
import Fact from '../../../components/Fact';
import Grid from '../../../components/Grid';
import useSalon from '../../../hooks/useSalon';

export default function ContactCard({ member }) {
  const { business } = useSalon();
  return (
    <Card>
      <Fact label="E-mail" value={member.email} />
      <Grid columns={2}>
        <Fact label="Phone" value={formatPhone(member.phone, business.country)} />
        <Fact label="First day" value={member.startDay && formatDay(member.startDay)} />
      </Grid>
    </Card>
  );
}
