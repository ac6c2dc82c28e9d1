import { formatCount } from '@bluebell/functions/domain/text';
import { addDays } from '@bluebell/functions/domain/time/days';
import Card from '../../../components/Card';
import ChipGroup from '../../../components/ChipGroup';
import DateInput from '../../../components/form/DateInput';
import Field from '../../../components/form/Field';
import Grid from '../../../components/Grid';
import { NOTE_FIELD_LABELS } from '../../../constants/clinicalLabels';
import useFormField from '../../../hooks/useFormField';

const FOLLOW_UP_WEEK_COUNTS = [1, 2, 4, 12];

const getFieldProps = (name) => ({ name: `content.${name}`, label: NOTE_FIELD_LABELS[name] });

export default function VisitNoteFields({ visitDay }) {
  const followUpField = useFormField('content.followUpDay');
  const followUpOptions = FOLLOW_UP_WEEK_COUNTS.map((weekCount) => ({
    value: addDays(visitDay, weekCount * 7),
    label: formatCount(weekCount, 'week'),
  }));

  return (
    <>
      <Card title="Assessment">
        <Grid>
          <Field {...getFieldProps('findings')} multiline />
          <Field {...getFieldProps('diagnosis')} multiline />
        </Grid>
      </Card>
      <Card title="Treatment">
        <Field {...getFieldProps('procedure')} multiline />
        <Grid>
          <Field {...getFieldProps('site')} />
          <Field {...getFieldProps('dose')} autoCorrect={false} />
          <Field {...getFieldProps('product')} autoCorrect={false} />
          <Field {...getFieldProps('lot')} autoCapitalize="characters" autoCorrect={false} />
        </Grid>
      </Card>
      <Card title="Afterwards">
        <Grid>
          <Field {...getFieldProps('adverseEvents')} multiline />
          <Field {...getFieldProps('aftercare')} multiline />
        </Grid>
        <Field
          name="content.followUpDay"
          label="Follow-up date"
          as={DateInput}
          minDay={addDays(visitDay, 1)}
          isClearable
        />
        <ChipGroup
          label="Follow up after"
          options={followUpOptions}
          value={followUpField.value}
          onChange={followUpField.onChange}
          isScrollable
        />
      </Card>
    </>
  );
}
