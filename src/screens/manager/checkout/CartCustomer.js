import { formatPhone } from '@bluebell/functions/domain/phone';
import { getCardStatus } from '@bluebell/functions/domain/posting/cardBalance';
import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import CustomerPickerSheet from '../../../components/customers/CustomerPickerSheet';
import IconButton from '../../../components/IconButton';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useDisclosure from '../../../hooks/useDisclosure';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildCustomerAccountQuery } from '../../../services/queries/customers';
import { cartActions } from '../../../store/cartSlice';
import useTill from './useTill';

export default function CartCustomer() {
  const dispatch = useDispatch();
  const { business, today, formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const { getEntry, getName } = useCustomerDirectory();
  const { customerId, cards } = useTill().facts;
  const { data: account } = useLiveQuery(customerId && buildCustomerAccountQuery(customerId));
  const picker = useDisclosure();

  const setCustomer = (id) => dispatch(cartActions.setCustomer(id));
  const cardCount = Object.values(cards).filter(
    (card) => card.customerId && getCardStatus(card, today) === 'active',
  ).length;
  const hasDebt = account?.debt > 0;
  const standing = joinCaption(
    cardCount > 0 && formatCount(cardCount, 'card'),
    hasDebt && `owes ${formatMoney(account.debt)}`,
  );

  return (
    <>
      <ListCard>
        {customerId ? (
          <ListRow
            avatarName={getName(customerId)}
            title={getName(customerId)}
            caption={standing || formatPhone(getEntry(customerId)?.phone, business.country)}
            onPress={picker.open}
            trailing={
              <>
                {hasDebt && (
                  <Button
                    label="Collect"
                    variant="link"
                    isWrite
                    onPress={() => openScreen('CollectDebt', { customerId })}
                  />
                )}
                <IconButton icon="close" label="Remove customer" variant="plain" onPress={() => setCustomer(null)} />
              </>
            }
          />
        ) : (
          <ListRow
            icon="person-add"
            title="Choose a customer"
            caption="Or leave it for a walk-in"
            onPress={picker.open}
          />
        )}
      </ListCard>
      {picker.isOpen && <CustomerPickerSheet onSelect={setCustomer} onClose={picker.close} />}
    </>
  );
}
