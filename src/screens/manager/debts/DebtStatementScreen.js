import { buildOpenInvoicesQuery } from '@bluebell/functions/domain/debts/openInvoices';
import { buildDebtStatement } from '@bluebell/functions/domain/receipts/debtStatement';
import { formatCount } from '@bluebell/functions/domain/text';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Screen from '../../../components/frame/Screen';
import IconButton from '../../../components/IconButton';
import MoneyCard from '../../../components/MoneyCard';
import QueryView from '../../../components/QueryView';
import Skeleton from '../../../components/Skeleton';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useDisclosure from '../../../hooks/useDisclosure';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildCustomerAccountQuery } from '../../../services/queries/customers';
import { buildLatestDebtMovesQuery } from '../../../services/queries/debts';
import { combineQueries } from '../../../utils/combineQueries';
import ReceiptView from '../receipts/ReceiptView';
import useReceiptContext from '../receipts/useReceiptContext';
import WriteOffSheet from './WriteOffSheet';

export default function DebtStatementScreen({ customerId }) {
  const { today, formatMoney, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const receiptContext = useReceiptContext(customerId);
  const writeOffSheet = useDisclosure();
  const statementQuery = combineQueries({
    account: useLiveQuery(buildCustomerAccountQuery(customerId)),
    openInvoices: useLiveQuery(buildOpenInvoicesQuery(customerId)),
    debtMoves: useLiveQuery(buildLatestDebtMovesQuery(customerId)),
  });

  function renderStatement({ account, openInvoices, debtMoves }) {
    const debt = account?.debt ?? 0;
    return (
      <ReceiptView receipt={buildDebtStatement({ debt, openInvoices, debtMoves, today }, receiptContext)}>
        <MoneyCard
          label="Owes"
          value={formatMoney(debt)}
          caption={formatCount(openInvoices.length, 'unpaid invoice')}
        />
        {debt > 0 && (
          <ButtonRow>
            <Button label="Collect debt" isWrite onPress={() => openScreen('CollectDebt', { customerId })} />
            {hasPermission('writeOffDebt') && (
              <Button label="Write off" variant="danger" isWrite onPress={writeOffSheet.open} />
            )}
          </ButtonRow>
        )}
        {writeOffSheet.isOpen && (
          <WriteOffSheet customerId={customerId} openInvoices={openInvoices} onClose={writeOffSheet.close} />
        )}
      </ReceiptView>
    );
  }

  return (
    <Screen
      title="Statement"
      subtitle={receiptContext.customerName}
      actions={
        <IconButton icon="person" label="Open customer" onPress={() => openScreen('Customer', { id: customerId })} />
      }
    >
      <QueryView query={statementQuery} skeleton={<Skeleton blockHeights={[110, 52, 130]} />}>
        {renderStatement}
      </QueryView>
    </Screen>
  );
}
