import { formatDateTime } from '@bluebell/functions/domain/time/timeText';
import Button from '../../../../components/Button';
import ButtonRow from '../../../../components/ButtonRow';
import Screen from '../../../../components/frame/Screen';
import Grid from '../../../../components/Grid';
import MoneyCard from '../../../../components/MoneyCard';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import useSalon from '../../../../hooks/useSalon';
import PrintSlipButton from '../PrintSlipButton';
import useEntryNames from '../useEntryNames';
import AmountLinesCard from './AmountLinesCard';
import { listCountLines, listExpectedLines, listTakingsLines } from './closingLines';

export default function DayClosingDetail({ closing }) {
  const { business, formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const { getAuthorName } = useEntryNames();
  const slip = {
    title: 'Day closing',
    subtitle: formatDateTime(closing.at, business.timezone),
    facts: [
      { label: 'Counted by', value: getAuthorName(closing) },
      { label: 'Note', value: closing.note },
    ],
    sections: [
      { title: 'In the drawer', lines: listExpectedLines(closing, business) },
      { title: 'The count', lines: listCountLines(closing, business) },
      { title: 'The day’s takings', lines: listTakingsLines(closing, business) },
    ],
    signers: ['Counted by', 'Checked by'],
  };

  const footer = (
    <ButtonRow>
      <PrintSlipButton label="Print summary" slip={slip} />
      <Button
        label="See entries"
        variant="secondary"
        onPress={() => openScreen('CashBook', { fromDay: closing.day, toDay: closing.day })}
      />
    </ButtonRow>
  );
  return (
    <Screen title={slip.title} subtitle={slip.subtitle} isNarrow footer={footer}>
      <MoneyCard
        label={`Counted by ${getAuthorName(closing)}`}
        value={formatMoney(closing.counted)}
        caption={closing.note}
      />
      <Grid>
        {slip.sections.map((section) => (
          <AmountLinesCard key={section.title} {...section} />
        ))}
      </Grid>
    </Screen>
  );
}
