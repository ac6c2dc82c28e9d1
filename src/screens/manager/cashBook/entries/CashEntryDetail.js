import { isCorrectable } from '@bluebell/functions/domain/cashBook/correction';
import { formatSignedMoney } from '@bluebell/functions/domain/money/amountText';
import { getSignedAmount } from '@bluebell/functions/domain/posting/accounts';
import { formatDateTime, formatDay } from '@bluebell/functions/domain/time/timeText';
import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import ButtonRow from '../../../../components/ButtonRow';
import Card from '../../../../components/Card';
import Fact from '../../../../components/Fact';
import Screen from '../../../../components/frame/Screen';
import Grid from '../../../../components/Grid';
import MoneyCard from '../../../../components/MoneyCard';
import Notice from '../../../../components/Notice';
import { ACCOUNT_LABELS } from '../../../../constants/moneyLabels';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import useSalon from '../../../../hooks/useSalon';
import { ENTRY_TYPE_DISPLAY, formatEntryTitle } from '../entryDisplay';
import PrintSlipButton from '../PrintSlipButton';
import useEntryNames from '../useEntryNames';
import LinkedRecords from './LinkedRecords';

const COUNTS_AS_CAPTIONS = { expense: 'Counts towards expenses', income: 'Counts towards other income' };

/** `reversal` is the entry that reversed this one: null when there is none, undefined while loading. */
export default function CashEntryDetail({ entry, reversal }) {
  const { business, formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const { getPartyName, getAuthorName } = useEntryNames();
  const { label: typeLabel, partyLabel } = ENTRY_TYPE_DISPLAY[entry.type];
  const title = formatEntryTitle(entry);

  const facts = [
    { label: 'Day', value: formatDay(entry.day) },
    { label: 'Account', value: ACCOUNT_LABELS[entry.account] },
    { label: 'Category', value: entry.category },
    { label: partyLabel, value: getPartyName(entry) },
    { label: 'Recorded by', value: getAuthorName(entry) },
    { label: 'Recorded on', value: formatDateTime(entry.at, business.timezone) },
  ];
  const noteFact = { label: entry.reversesId ? 'Reason' : 'Note', value: entry.note };
  const slip = {
    title: `${typeLabel} slip`,
    subtitle: title,
    facts: [...facts, noteFact, { label: 'Reversed on', value: reversal && formatDay(reversal.day) }],
    sections: [{ lines: [{ label: 'Amount', value: formatMoney(entry.amount), isTotal: true }] }],
    signers: ['Paid by', 'Received by'],
  };

  return (
    <Screen title={title} subtitle="Cash entry" isNarrow>
      {reversal ? (
        <Notice
          icon="arrow-undo"
          message={`Reversed on ${formatDay(reversal.day)} by ${getAuthorName(reversal)}: ${reversal.note}`}
        />
      ) : null}
      <MoneyCard
        label={typeLabel}
        value={formatSignedMoney(getSignedAmount(entry), business)}
        caption={COUNTS_AS_CAPTIONS[entry.countsAs]}
      />
      <Card>
        <Grid columns={2} wideColumns={3}>
          {facts.map((fact) => (
            <Fact key={fact.label} {...fact} />
          ))}
        </Grid>
        {entry.note ? <Fact {...noteFact} /> : null}
      </Card>
      <LinkedRecords entry={entry} reversal={reversal} />
      <ButtonRow>
        <PrintSlipButton label="Print slip" slip={slip} />
        {isCorrectable(entry) && reversal === null && (
          <Button
            label="Correct"
            icon="create"
            variant="secondary"
            isWrite
            onPress={() => openScreen('CashCorrection', { id: entry.id })}
          />
        )}
      </ButtonRow>
      {!isCorrectable(entry) && !entry.reversesId && (
        <AppText variant="caption" color="secondary" align="center">
          Bluebell made this entry. To change it, correct what it came from.
        </AppText>
      )}
    </Screen>
  );
}
