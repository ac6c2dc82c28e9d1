import { useState } from 'react';
import CustomerRow from '../../../components/customers/CustomerRow';
import Notice from '../../../components/Notice';
import RecordList from '../../../components/RecordList';
import SearchInput from '../../../components/SearchInput';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCustomerSearch from '../../../hooks/useCustomerSearch';
import useIsOffline from '../../../hooks/useIsOffline';

const NO_MATCH_STATE = {
  icon: 'search',
  hue: 'grey',
  title: 'Nobody found',
  message: 'Try part of the name, or the last digits of the phone.',
};

/** Holds the search text, so that a keystroke does not render the screen's frame. */
export default function CustomerSearchList({ onAdd }) {
  const { openScreen } = useAppNavigation();
  const isOffline = useIsOffline();
  const [searchText, setSearchText] = useState('');
  const matchesQuery = useCustomerSearch(searchText);

  const noCustomersState = {
    icon: 'people',
    title: 'No customers yet',
    message: 'Add a customer here, or while you book their first visit.',
    action: { label: 'Add a customer', isWrite: true, onPress: onAdd },
  };

  return (
    <>
      <SearchInput label="Search by name or phone" value={searchText} onChange={setSearchText} />
      {isOffline && matchesQuery.isPartial && (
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
    </>
  );
}
