import Notice from '../../../components/Notice';
import Skeleton from '../../../components/Skeleton';
import useSalon from '../../../hooks/useSalon';
import { getRefusalMessage } from '../../../utils/refusalMessage';
import CorrectionEffects from './CorrectionEffects';

/** The states of useCorrectionForm's `previewQuery`. Renders nothing while the correction is incomplete. */
export default function CorrectionPreview({ query }) {
  const { business } = useSalon();

  if (query.data) return <CorrectionEffects effects={query.data.effects} />;
  if (!query.error) return query.isLoading && <Skeleton rowCount={2} />;

  const retryAction = query.error.reason === 'no_response' && { label: 'Retry', onPress: query.retry };
  return <Notice hue="red" message={getRefusalMessage(query.error, business)} action={retryAction} />;
}
