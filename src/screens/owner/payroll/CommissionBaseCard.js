import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import OptionSheet from '../../../components/overlay/OptionSheet';
import useCommand from '../../../hooks/useCommand';
import useDisclosure from '../../../hooks/useDisclosure';
import useSalon from '../../../hooks/useSalon';

const BASE_OPTIONS = [
  { value: 'price', label: 'The full price', caption: 'Discounts and course sessions do not lower commission' },
  {
    value: 'paid',
    label: 'What the customer paid',
    caption: 'After discounts; a session counts as its share of the course',
  },
];

export default function CommissionBaseCard() {
  const { commissionBase } = useSalon().business;
  const sheet = useDisclosure();
  const saveBusiness = useCommand('saveBusiness', { successMessage: 'Saved. It applies from the next sale.' });

  return (
    <>
      <ListCard>
        <ListRow
          icon="options"
          hue="green"
          title="Commission is based on"
          caption={BASE_OPTIONS.find((option) => option.value === commissionBase).label}
          isWrite
          onPress={sheet.open}
        />
      </ListCard>
      {sheet.isOpen && (
        <OptionSheet
          title="Base commission on"
          options={BASE_OPTIONS}
          selectedValues={[commissionBase]}
          onSelect={(value) => saveBusiness.run({ commissionBase: value })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
