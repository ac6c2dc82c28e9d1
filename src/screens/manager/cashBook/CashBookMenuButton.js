import DividedRows from '../../../components/DividedRows';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/overlay/Sheet';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useDisclosure from '../../../hooks/useDisclosure';
import useSalon from '../../../hooks/useSalon';

const MENU_ITEMS = [
  {
    routeName: 'CashTransfer',
    icon: 'swap-horizontal',
    title: 'Transfer money',
    caption: 'Between the drawer, bank and card terminal',
    isWrite: true,
  },
  { routeName: 'DayClosings', icon: 'lock-closed', title: 'Past closings', caption: 'Every count of the drawer' },
  {
    routeName: 'RecurringEntries',
    icon: 'repeat',
    title: 'Monthly entries',
    caption: 'Rent and other regular amounts',
  },
  { routeName: 'OpeningBalances', icon: 'flag', title: 'Opening balances', caption: 'What each account started with' },
  {
    routeName: 'CashCategories',
    icon: 'pricetags',
    title: 'Categories',
    caption: 'What counts as income or an expense',
    permission: 'manageBusiness',
  },
];

export default function CashBookMenuButton() {
  const { hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const sheet = useDisclosure();

  function renderItem({ routeName, permission = 'manageCashBook', ...rowProps }) {
    function handlePress() {
      sheet.close();
      openScreen(routeName);
    }
    return hasPermission(permission) && <ListRow key={routeName} hue="green" onPress={handlePress} {...rowProps} />;
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Cash book menu" onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title="Cash book" onClose={sheet.close}>
          <DividedRows>{MENU_ITEMS.map(renderItem)}</DividedRows>
        </Sheet>
      )}
    </>
  );
}
