import Button from '../../../components/Button';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCommand from '../../../hooks/useCommand';
import { askConfirmation } from '../../../store/feedback';

export default function DeleteDraftButton({ id }) {
  const { goBack } = useAppNavigation();
  const deleteCampaign = useCommand('deleteCampaign', { successMessage: 'Draft deleted' });

  async function handlePress() {
    const isConfirmed = await askConfirmation({
      title: 'Delete this draft?',
      message: 'Nobody has received it. Its text is lost for good.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await deleteCampaign.run({ id }))) goBack();
  }

  return (
    <Button
      label="Delete draft"
      icon="trash"
      variant="danger"
      isCompact
      isWrite
      isBusy={deleteCampaign.isBusy}
      onPress={handlePress}
    />
  );
}
