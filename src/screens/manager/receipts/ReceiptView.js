import Card from '../../../components/Card';
import Grid from '../../../components/Grid';
import Notice from '../../../components/Notice';
import QueryView from '../../../components/QueryView';
import Stack from '../../../components/Stack';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import ReceiptActions from './ReceiptActions';
import ReceiptSections from './ReceiptSections';

/** A receipt beside the controls that send it. `children` go above the controls; `source` enables e-mail. */
export default function ReceiptView({ receipt, source, children }) {
  // The receipt takes the customer's name from the directory, and must not be printed without it.
  const directory = useCustomerDirectory();
  if (!directory.data) return <QueryView query={directory} />;

  return (
    <Grid>
      <Stack>
        {children}
        <ReceiptActions receipt={receipt} source={source} />
      </Stack>
      <Card>
        {receipt.notice ? <Notice hue="red" message={receipt.notice} /> : null}
        <ReceiptSections sections={[{ rows: receipt.facts }, ...receipt.sections]} />
      </Card>
    </Grid>
  );
}
