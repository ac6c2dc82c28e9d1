import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Grid from '../../../components/Grid';
import { CHART_FIELD_LABELS } from '../../../constants/clinicalLabels';
import { listFilledFields } from '../../../utils/clinicalText';
import ClinicalField from './ClinicalField';

export default function MedicalHistoryCard({ chart, action }) {
  const isEmpty = listFilledFields(chart, CHART_FIELD_LABELS).length === 0;
  return (
    <Card title="Medical history" action={action}>
      {isEmpty ? (
        <AppText color="secondary">No allergies, medicines, conditions or contraindications are recorded.</AppText>
      ) : (
        <Grid>
          {Object.entries(CHART_FIELD_LABELS).map(([name, label]) => (
            <ClinicalField key={name} label={label} text={chart[name]} />
          ))}
        </Grid>
      )}
    </Card>
  );
}
