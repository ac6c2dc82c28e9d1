import ListRow from '../../components/ListRow';
import Stack from '../../components/Stack';
import { deleteAccount } from '../../services/account';
import { showToast } from '../../store/feedback';
import DeletionSheet from './DeletionSheet';

async function handleDelete(code) {
  await deleteAccount(code);
  showToast('Your account is deleted');
}

export default function DeleteAccountSheet({ onClose }) {
  return (
    <DeletionSheet
      title="Delete your account?"
      purpose="delete_account"
      confirmLabel="Delete account"
      onDelete={handleDelete}
      onClose={onClose}
    >
      <Stack gap={0}>
        <ListRow
          icon="trash"
          hue="red"
          title="This cannot be undone"
          caption="You lose access to every business. Your e-mail address and phone are removed from their staff lists."
        />
        <ListRow
          icon="receipt"
          hue="blue"
          title="Businesses keep their books"
          caption="Your name stays on past visits, invoices and payslips."
        />
        <ListRow
          icon="key"
          hue="orange"
          title="A business needs an owner"
          caption="If you are the only one, first make someone else an owner or delete the business."
        />
      </Stack>
    </DeletionSheet>
  );
}
