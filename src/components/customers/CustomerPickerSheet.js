import { useState } from 'react';
import useCustomerSearch from '../../hooks/useCustomerSearch';
import useDisclosure from '../../hooks/useDisclosure';
import Button from '../Button';
import Sheet from '../overlay/Sheet';
import SheetList from '../overlay/SheetList';
import QueryView from '../QueryView';
import SearchInput from '../SearchInput';
import CustomerRow from './CustomerRow';
import QuickAddCustomerSheet from './QuickAddCustomerSheet';

/** Finds or quick-adds a customer, then calls `onSelect(customerId)` and closes. */
export default function CustomerPickerSheet({ canAdd = true, onSelect, onClose }) {
  const quickAdd = useDisclosure();
  const [searchText, setSearchText] = useState('');
  const matchesQuery = useCustomerSearch(searchText);
  const matches = matchesQuery.data ?? [];

  function selectCustomer(customerId) {
    onClose();
    onSelect(customerId);
  }

  const addButton = (
    <Button label="New customer" icon="person-add" variant="secondary" isWrite onPress={quickAdd.open} />
  );
  return (
    <Sheet title="Choose a customer" onClose={onClose} isScrollable={false} footer={canAdd && addButton}>
      <SearchInput
        label="Search by name or phone"
        value={searchText}
        onChange={setSearchText}
        onSubmitEditing={() => matches.length === 1 && selectCustomer(matches[0].id)}
        autoFocus
      />
      <QueryView query={matchesQuery}>
        {() => (
          <SheetList
            items={matches}
            getKey={(_customer, index) => index}
            onEndReached={() => matchesQuery.hasMore && matchesQuery.loadMore()}
            renderRow={(customer) => <CustomerRow customer={customer} onPress={() => selectCustomer(customer.id)} />}
            emptyMessage={canAdd ? 'Nobody found. Add them as a new customer.' : 'Nobody found.'}
          />
        )}
      </QueryView>
      {quickAdd.isOpen && (
        <QuickAddCustomerSheet searchText={searchText} onAdded={selectCustomer} onClose={quickAdd.close} />
      )}
    </Sheet>
  );
}
