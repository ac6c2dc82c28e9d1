import { formatCount } from '@bluebell/functions/domain/text';
import { useState } from 'react';
import CustomerRow from '../../../components/customers/CustomerRow';
import Screen from '../../../components/frame/Screen';
import Notice from '../../../components/Notice';
import RecordList from '../../../components/RecordList';
import SearchInput from '../../../components/SearchInput';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useCustomerSearch from '../../../hooks/useCustomerSearch';
import useIsOffline from '../../../hooks/useIsOffline';

const NO_MATCH_STATE = {
  icon: 'search',
  hue: 'grey',
  title: 'Nobody found',
  message: 'Try part of the name, or the last digits of the phone.',
};

export default function CustomersScreen() {
  const { openScreen } = useAppNavigation();
  const directory = useCustomerDirectory();
  const isOffline = useIsOffline();
  const [searchText, setSearchText] = useState('');
  const matchesQuery = useCustomerSearch(searchText);

  const openForm = () => openScreen('CustomerForm');
  const noCustomersState = {
    icon: 'people',
    title: 'No customers yet',
    message: 'Add a customer here, or while you book their first visit.',
    action: { label: 'Add a customer', isWrite: true, onPress: openForm },
  };

  return (
    <Screen
      isTab
      isScrollable={false}
      title="Customers"
      subtitle={directory.data && formatCount(directory.data.length, 'customer')}
      addAction={{ label: 'New customer', onPress: openForm }}
    >
      <SearchInput label="Search by name or phone" value={searchText} onChange={setSearchText} />
      {isOffline && directory.isPartial && (
        <Notice message="Only some of your customers fit on this device for offline use." />
      )}
      <RecordList
        query={matchesQuery}
        // Keyed by index, so that a keystroke updates the rows instead of mounting new ones.
        getKey={(_customer, index) => String(index)}
        renderRow={(customer) => (
          <CustomerRow customer={customer} onPress={() => openScreen('Customer', { id: customer.id })} />
        )}
        empty={searchText ? NO_MATCH_STATE : noCustomersState}
      />
    </Screen>
  );
}
