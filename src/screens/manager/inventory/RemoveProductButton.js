import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import useCommand from '../../../hooks/useCommand';
import { askConfirmation, showToast } from '../../../store/feedback';

export default function RemoveProductButton({ product }) {
  const navigation = useNavigation();
  const removeProduct = useCommand('removeProduct');

  async function handlePress() {
    const isConfirmed = await askConfirmation({
      title: `Remove ${product.name}?`,
      message:
        'If it has any history or a service uses it, it is archived and can be restored. Otherwise it is deleted.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    const result = isConfirmed && (await removeProduct.run({ id: product.id }));
    if (!result) return;
    showToast(result.isArchived ? 'Product archived' : 'Product deleted');
    navigation.popTo('Inventory');
  }

  return (
    <Button
      label="Remove product"
      icon="trash"
      variant="danger"
      isWrite
      isBusy={removeProduct.isBusy}
      onPress={handlePress}
    />
  );
}
