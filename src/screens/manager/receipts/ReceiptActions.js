import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ChipGroup from '../../../components/ChipGroup';
import Row from '../../../components/Row';
import { SPACE } from '../../../constants/layout';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useDisclosure from '../../../hooks/useDisclosure';
import useLiveQuery from '../../../hooks/useLiveQuery';
import usePreference from '../../../hooks/usePreference';
import useSalon from '../../../hooks/useSalon';
import { printDocument, sharePdf } from '../../../services/printing';
import { buildCustomerQuery } from '../../../services/queries/customers';
import { PAPER_SIZES } from '../../../utils/documents/documentPage';
import { createReceiptDocument } from '../../../utils/documents/receiptDocument';
import { toOptions } from '../../../utils/options';
import EmailReceiptSheet from './EmailReceiptSheet';

/** `source` is `{ kind, id, customerId }` of the record behind `receipt`, if it is a stored one. */
export default function ReceiptActions({ receipt, source }) {
  const { business } = useSalon();
  const [paper, setPaper] = usePreference('receiptPaper', 'a4');
  const customerQuery = useLiveQuery(source?.customerId && buildCustomerQuery(source.customerId));
  const emailSheet = useDisclosure();

  const print = useAsyncAction(() => printDocument(createReceiptDocument({ receipt, business, paper })));
  const share = useAsyncAction(() => sharePdf(createReceiptDocument({ receipt, business, paper })));
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button };

  return (
    <Card>
      <Row wrap justify="space-between">
        <AppText variant="label">Paper</AppText>
        <ChipGroup label="Paper" options={toOptions(PAPER_SIZES)} value={paper} onChange={setPaper} />
      </Row>
      <Row wrap>
        <Button {...buttonProps} label="Print" icon="print" isBusy={print.isBusy} onPress={print.run} />
        <Button {...buttonProps} label="Share PDF" icon="share" isBusy={share.isBusy} onPress={share.run} />
        {source ? <Button {...buttonProps} label="E-mail" icon="mail" isWrite onPress={emailSheet.open} /> : null}
      </Row>
      {emailSheet.isOpen && !customerQuery.isLoading && (
        <EmailReceiptSheet source={source} email={customerQuery.data?.email} onClose={emailSheet.close} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: SPACE.sm },
});
