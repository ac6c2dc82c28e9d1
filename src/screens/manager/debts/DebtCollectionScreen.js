import { correctCollectionMethodSchema } from '@bluebell/functions/domain/debts/schemas';
import { buildCollectionReceipt } from '@bluebell/functions/domain/receipts/collectionReceipt';
import { METHOD_LABELS } from '@bluebell/functions/domain/receipts/methodLabels';
import { joinCaption } from '@bluebell/functions/domain/text';
import Button from '../../../components/Button';
import Screen from '../../../components/frame/Screen';
import MoneyCard from '../../../components/MoneyCard';
import QueryView from '../../../components/QueryView';
import Skeleton from '../../../components/Skeleton';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useDisclosure from '../../../hooks/useDisclosure';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildDebtCollectionQuery } from '../../../services/queries/debts';
import MethodCorrectionSheet from '../corrections/MethodCorrectionSheet';
import { suggestOtherMethod } from '../corrections/suggestOtherMethod';
import ReceiptView from '../receipts/ReceiptView';
import useReceiptContext from '../receipts/useReceiptContext';

export default function DebtCollectionScreen({ id }) {
  const { formatMoney } = useSalon();
  const { goBack } = useAppNavigation();
  const collectionQuery = useLiveQuery(buildDebtCollectionQuery(id));
  const receiptContext = useReceiptContext(collectionQuery.data?.customerId);
  const methodSheet = useDisclosure();

  function renderCollection(collection) {
    const { customerId, amount, method, debtAfter } = collection;
    const caption = debtAfter > 0 ? `${formatMoney(debtAfter)} left to pay` : 'Nothing left to pay';
    return (
      <ReceiptView
        receipt={buildCollectionReceipt(collection, receiptContext)}
        source={{ kind: 'debtCollection', id, customerId }}
      >
        <MoneyCard
          label="Debt collected"
          value={formatMoney(amount)}
          caption={joinCaption(METHOD_LABELS[method], caption)}
        />
        <Button label="Change payment method" variant="secondary" isCompact isWrite onPress={methodSheet.open} />
        {methodSheet.isOpen && (
          <MethodCorrectionSheet
            command="correctCollectionMethod"
            previewCommand="previewCorrectCollectionMethod"
            schema={correctCollectionMethodSchema}
            initialValues={{ id, toMethod: suggestOtherMethod(method) }}
            onClose={methodSheet.close}
          />
        )}
      </ReceiptView>
    );
  }

  return (
    <Screen
      title="Payment receipt"
      subtitle={receiptContext.customerName}
      footer={<Button label="Done" onPress={goBack} />}
    >
      <QueryView query={collectionQuery} skeleton={<Skeleton blockHeights={[110, 130]} />}>
        {renderCollection}
      </QueryView>
    </Screen>
  );
}
