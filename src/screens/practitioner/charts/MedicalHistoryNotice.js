import Notice from '../../../components/Notice';
import { CHART_FIELD_LABELS } from '../../../constants/clinicalLabels';
import { listFilledFields } from '../../../utils/clinicalText';

export default function MedicalHistoryNotice({ chart }) {
  const lines = listFilledFields(chart, CHART_FIELD_LABELS).map(({ label, text }) => `${label}: ${text}`);
  return lines.length > 0 ? <Notice icon="medkit" message={lines.join('\n')} /> : null;
}
