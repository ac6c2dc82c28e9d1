import Notice from '../../../components/Notice';
import useCommand from '../../../hooks/useCommand';

export default function ArchivedProductNotice({ product }) {
  const saveProduct = useCommand('saveProduct', { successMessage: 'Product restored' });
  const restoreProduct = () => saveProduct.run({ id: product.id, name: product.name, active: true });

  return (
    <Notice
      hue="grey"
      icon="archive"
      message="Archived: it is no longer sold or counted."
      action={{ label: 'Restore', isWrite: true, onPress: restoreProduct }}
    />
  );
}
