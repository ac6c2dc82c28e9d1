import Button from '../../../components/Button';
import Row from '../../../components/Row';
import useDisclosure from '../../../hooks/useDisclosure';
import VoucherSheet from './VoucherSheet';

export default function GiftVoucherButton() {
  const sheet = useDisclosure();
  return (
    <Row>
      <Button label="Add gift voucher" icon="gift" variant="link" onPress={sheet.open} />
      {sheet.isOpen && <VoucherSheet onClose={sheet.close} />}
    </Row>
  );
}
