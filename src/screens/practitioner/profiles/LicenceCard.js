import { formatDay } from '@bluebell/functions/domain/time/timeText';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Fact from '../../../components/Fact';
import Grid from '../../../components/Grid';
import useSalon from '../../../hooks/useSalon';
import { getLicenceBadge } from './licenceDisplay';

export default function LicenceCard({ licence, onEdit }) {
  const { today, hasPermission } = useSalon();
  const action = hasPermission('manageStaff') && {
    label: licence ? 'Renew' : 'Add licence',
    isWrite: true,
    onPress: onEdit,
  };
  const { label: statusLabel, hue } = getLicenceBadge(licence, today);

  return (
    <Card title="Licence" action={action}>
      {licence ? (
        <Grid columns={2}>
          <Fact label="Number" value={licence.number} />
          <Fact label="Issued by" value={licence.issuer} />
          <Fact label="Valid through" value={formatDay(licence.expiresAt)} />
          <Fact label="Status" value={statusLabel} color={hue} />
        </Grid>
      ) : (
        <AppText color="secondary">The owner records its number, issuer and last day.</AppText>
      )}
    </Card>
  );
}
