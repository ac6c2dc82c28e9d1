import { formatDateTime } from '@bluebell/functions/domain/time/timeText';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import useAsyncAction from '../../hooks/useAsyncAction';
import { restoreBusiness } from '../../services/account';
import { showToast } from '../../store/feedback';

export default function DeletedBusinessRow({ summary: { businessId, name, erasedAt, timezone } }) {
  const restoration = useAsyncAction(async () => {
    await restoreBusiness(businessId);
    showToast(`${name} is restored`);
  });

  return (
    <ListRow
      icon="trash"
      hue="grey"
      title={name}
      caption={`Can be restored until ${formatDateTime(erasedAt, timezone)}`}
      trailing={
        <Button
          label="Restore"
          aria-label={`Restore ${name}`}
          variant="secondary"
          isCompact
          isBusy={restoration.isBusy}
          onPress={restoration.run}
        />
      }
    />
  );
}
