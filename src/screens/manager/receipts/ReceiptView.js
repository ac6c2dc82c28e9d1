import Card from '../../../components/Card';
import Grid from '../../../components/Grid';
import Notice from '../../../components/Notice';
import Stack from '../../../components/Stack';
import ReceiptActions from './ReceiptActions';
import ReceiptSections from './ReceiptSections';

/** A receipt beside the controls that send it. `children` go above the controls; `source` enables e-mail. */
export default function ReceiptView({ receipt, source, children }) {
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
