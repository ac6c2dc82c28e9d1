import { listAccounts } from '@bluebell/functions/domain/cashBook/statement';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import OpeningBalancesNotice from './OpeningBalancesNotice';

export default function CashBookActions({ account }) {
  const { openScreen } = useAppNavigation();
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
      <OpeningBalancesNotice />
    </>
  );
}
