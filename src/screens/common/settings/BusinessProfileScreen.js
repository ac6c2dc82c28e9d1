import QueryScreen from '../../../components/frame/QueryScreen';
import useRegions from '../../../hooks/useRegions';
import BusinessProfileForm from './BusinessProfileForm';

export default function BusinessProfileScreen() {
  const regionsQuery = useRegions();
  return (
    <QueryScreen title="Business profile" query={regionsQuery} isNarrow>
      {(regions) => <BusinessProfileForm regions={regions} />}
    </QueryScreen>
  );
}
