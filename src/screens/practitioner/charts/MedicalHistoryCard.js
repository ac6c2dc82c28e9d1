import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Grid from '../../../components/Grid';
import Notice from '../../../components/Notice';
import { CHART_FIELD_LABELS } from '../../../constants/clinicalLabels';
import useDisclosure from '../../../hooks/useDisclosure';
import { listFilledFields } from '../../../utils/clinicalText';
import ClinicalField from './ClinicalField';
import MedicalHistorySheet from './MedicalHistorySheet';

export default function MedicalHistoryCard({ customerId, chart, isEditable, onChanged }) {
  const editSheet = useDisclosure();
  const isEmpty = listFilledFields(chart, CHART_FIELD_LABELS).length === 0;

  return (
    <Card title="Medical history" action={isEditable && { label: 'Edit', isWrite: true, onPress: editSheet.open }}>
      {chart.alert ? <Notice message={chart.alert} /> : null}
      {isEmpty ? (
        <AppText color="secondary">Allergies, medicines, conditions and contraindications are not filled in.</AppText>
      ) : (
        <Grid>
          {Object.entries(CHART_FIELD_LABELS).map(([name, label]) => (
            <ClinicalField key={name} label={label} text={chart[name]} />
          ))}
        </Grid>
      )}
      {editSheet.isOpen && (
        <MedicalHistorySheet customerId={customerId} chart={chart} onSaved={onChanged} onClose={editSheet.close} />
      )}
    </Card>
  );
}
