import { listPrepaidCards } from '@bluebell/functions/domain/till/tender';
import { Fragment } from 'react';
import { sumBy } from 'remeda';
import Button from '../../../components/Button';
import Divider from '../../../components/Divider';
import Row from '../../../components/Row';
import { MONEY_METHOD_OPTIONS } from '../../../constants/moneyLabels';
import useSalon from '../../../hooks/useSalon';
import GiftVoucherButton from './GiftVoucherButton';
import SplitPaymentRow from './SplitPaymentRow';
import useTill from './useTill';

export default function SplitPayment({ payment, onChange }) {
  const { formatMoney } = useSalon();
  const { facts, preview } = useTill();
  const sourceOptions = [
    ...MONEY_METHOD_OPTIONS,
    ...listPrepaidCards(facts).map(({ id, name, balance }) => ({
      value: id,
      label: `${name} · ${formatMoney(balance)}`,
    })),
  ];
  const rows = payment.splitRows.filter((row) => sourceOptions.some((option) => option.value === row.source));
  const unusedOption = sourceOptions.find((option) => !rows.some((row) => row.source === option.value));
  const setRows = (splitRows) => onChange({ splitRows });

  function addRow() {
    const remainder = preview.totals.due - sumBy(rows, (row) => row.amount || 0);
    setRows([...rows, { source: unusedOption.value, amount: remainder > 0 ? remainder : null }]);
  }

  return (
    <>
      {rows.map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <SplitPaymentRow
            row={row}
            number={index + 1}
            sourceOptions={sourceOptions}
            onChange={(changedRow) => setRows(rows.map((other) => (other === row ? changedRow : other)))}
            onRemove={() => setRows(rows.filter((other) => other !== row))}
          />
        </Fragment>
      ))}
      <Row justify="space-between" wrap>
        <Button label="Add a payment" icon="add-circle" variant="link" disabled={!unusedOption} onPress={addRow} />
        <GiftVoucherButton />
      </Row>
    </>
  );
}
