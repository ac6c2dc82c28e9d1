import ListRow from '../../../components/ListRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { IMPORT_KIND_DISPLAY } from './importKinds';

export default function KeptRecordRow({ kind, id }) {
  const { openScreen } = useAppNavigation();
  const { data: record } = useLiveQuery({ collection: kind, id });
  const { icon, hue, routeName } = IMPORT_KIND_DISPLAY[kind];
  return <ListRow icon={icon} hue={hue} title={record?.name ?? '…'} onPress={() => openScreen(routeName, { id })} />;
}
