import { useNavigation } from '@react-navigation/native';
import DeleteRecordButton from '../../../components/DeleteRecordButton';
import { showToast } from '../../../store/feedback';

export default function RemoveProductButton({ product }) {
  const navigation = useNavigation();

  function handleDeleted({ isArchived }) {
    showToast(isArchived ? 'Product archived' : 'Product deleted');
    navigation.popTo('Inventory');
  }

  return (
    <DeleteRecordButton
      command="removeProduct"
      id={product.id}
      label="Remove product"
      title={`Remove ${product.name}?`}
      message="If it has any history or a service uses it, it is archived and can be restored. Otherwise it is deleted."
      successMessage={null}
      onDeleted={handleDeleted}
    />
  );
}
