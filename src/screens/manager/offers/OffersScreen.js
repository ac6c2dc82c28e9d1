import { useNavigation } from '@react-navigation/native';
import ChipGroup from '../../../components/ChipGroup';
import Screen from '../../../components/frame/Screen';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { toOptions } from '../../../utils/options';
import CardTemplateList from './CardTemplateList';
import VoucherList from './VoucherList';

const SECTION_OPTIONS = toOptions({ cards: 'Cards and gifts', vouchers: 'Vouchers and promotions' });

export default function OffersScreen({ section }) {
  const navigation = useNavigation();
  const { openScreen } = useAppNavigation();
  const showsVouchers = section === 'vouchers';
  return (
    <Screen
      title="Cards and vouchers"
      subtitle="Courses, balances, gifts and discounts"
      isScrollable={!showsVouchers}
      addAction={showsVouchers && { label: 'New voucher', onPress: () => openScreen('VoucherForm') }}
    >
      <ChipGroup
        label="Section"
        options={SECTION_OPTIONS}
        value={showsVouchers ? 'vouchers' : 'cards'}
        onChange={(newSection) => navigation.setParams({ section: newSection })}
        isScrollable
      />
      {showsVouchers ? <VoucherList /> : <CardTemplateList />}
    </Screen>
  );
}
