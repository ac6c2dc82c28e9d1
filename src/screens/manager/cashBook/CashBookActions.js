import { listAccounts } from '@bluebell/functions/domain/cashBook/statement';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Notice from '../../../components/Notice';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { BALANCES_QUERY } from '../../../services/queries/cashBook';

export default function CashBookActions({ account }) {
  const { openScreen } = useAppNavigation();
  const { data: balances } = useLiveQuery(BALANCES_QUERY);
  const holdsCash = listAccounts(account).includes('drawer');

  return (
    <>
      <ButtonRow>
        <Button label="New entry" icon="add" isWrite onPress={() => openScreen('CashEntryForm', { account })} />
        {holdsCash ? (
          <Button label="Close the day" variant="secondary" isWrite onPress={() => openScreen('CloseDay')} />
        ) : (
          <Button
            label="Transfer money"
            variant="secondary"
            isWrite
            onPress={() => openScreen('CashTransfer', { fromAccount: account })}
          />
        )}
      </ButtonRow>
      {balances === null && (
        <Notice
          hue="blue"
          icon="flag"
          message="Start with what your drawer and bank already hold."
          action={{ label: 'Set balances', isWrite: true, onPress: () => openScreen('OpeningBalances') }}
        />
      )}
    </>
  );
}
