import { MAX_SERIES_LENGTH, repeatSchema } from '@bluebell/functions/domain/appointments/schemas';
import { getCardStatus } from '@bluebell/functions/domain/posting/cardBalance';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatRelativeDay } from '@bluebell/functions/domain/time/timeText';
import { useFormikContext } from 'formik';
import Card from '../../../../components/Card';
import Field from '../../../../components/form/Field';
import NumberInput from '../../../../components/form/NumberInput';
import SwitchRow from '../../../../components/form/SwitchRow';
import Grid from '../../../../components/Grid';
import ListRow from '../../../../components/ListRow';
import useLiveQuery from '../../../../hooks/useLiveQuery';
import useSalon from '../../../../hooks/useSalon';
import { buildActiveCustomerCardsQuery } from '../../../../services/queries/cards';
import SeriesPreview from './SeriesPreview';

const DEFAULT_REPEAT = { intervalWeeks: 1, count: 4, skippedDays: [] };

export default function SeriesCard({ availability }) {
  const { today, hasPermission } = useSalon();
  const { values, setValues, setFieldValue } = useFormikContext();
  const { customerId, serviceIds, start, staffId, repeat } = values;
  const { data: cards = [] } = useLiveQuery(
    hasPermission('manageSales') && customerId && buildActiveCustomerCardsQuery(customerId),
  );
  const courses = cards.filter((card) => card.sessionsLeft > 1 && getCardStatus(card, today) === 'active');
  const canPreview = Boolean(start && staffId) && repeatSchema.safeParse(repeat).success;

  function selectCourse({ serviceId, sessionsLeft }) {
    setValues({
      ...values,
      serviceIds: serviceIds.includes(serviceId) ? serviceIds : [serviceId],
      repeat: { ...(repeat ?? DEFAULT_REPEAT), count: Math.min(sessionsLeft, MAX_SERIES_LENGTH) },
    });
  }

  return (
    <Card>
      <SwitchRow
        label="Repeat"
        hint="Book a series at the same time of day."
        value={Boolean(repeat)}
        onChange={(isRepeating) => setFieldValue('repeat', isRepeating ? DEFAULT_REPEAT : null)}
      />
      {courses.map((card) => (
        <ListRow
          key={card.id}
          icon="albums"
          hue="pink"
          title={`Book all ${card.sessionsLeft} sessions left`}
          caption={joinCaption(
            card.name,
            card.expiresAt && `valid through ${formatRelativeDay(card.expiresAt, today)}`,
          )}
          onPress={() => selectCourse(card)}
        />
      ))}
      {repeat && (
        <Grid columns={2}>
          <Field name="repeat.intervalWeeks" label="Weeks between visits" as={NumberInput} />
          <Field name="repeat.count" label="Number of visits" as={NumberInput} />
        </Grid>
      )}
      {canPreview && <SeriesPreview availability={availability} />}
    </Card>
  );
}
