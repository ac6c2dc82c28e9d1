import { RESTORE_PERIOD_DAYS } from '@bluebell/functions/domain/business/deletion';
import ListRow from '../../../components/ListRow';
import Stack from '../../../components/Stack';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';
import { deleteBusiness } from '../../../services/account';
import { showToast } from '../../../store/feedback';
import DeletionSheet from '../../auth/DeletionSheet';

export default function DeleteBusinessSheet({ onClose }) {
  const { business } = useSalon();
  const { openScreen } = useAppNavigation();

  async function handleDelete(code) {
    await deleteBusiness(code);
    showToast(`${business.name} is deleted`);
  }

  return (
    <DeletionSheet
      title={`Delete ${business.name}?`}
      purpose="delete_business"
      confirmLabel="Delete business"
      onDelete={handleDelete}
      onClose={onClose}
    >
      <Stack gap={0}>
        <ListRow
          icon="lock-closed"
          hue="red"
          title="Everyone loses access at once"
          caption="Online booking, reminders and campaigns stop too."
        />
        <ListRow
          icon="arrow-undo"
          hue="orange"
          title={`You have ${RESTORE_PERIOD_DAYS} days to change your mind`}
          caption="Any owner can sign in and restore it. After that, every customer, chart and invoice is erased for good."
        />
        <ListRow
          icon="download"
          hue="blue"
          title="Export your data first"
          caption="You may be required to keep your books and clinical records."
          onPress={() => openScreen('Export')}
        />
      </Stack>
    </DeletionSheet>
  );
}
