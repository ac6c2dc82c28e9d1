import { saveBusinessSchema } from '@bluebell/functions/domain/business/schemas';
import { composeReminder } from '@bluebell/functions/domain/messages/reminders';
import { formatCount } from '@bluebell/functions/domain/text';
import { addDays } from '@bluebell/functions/domain/time/days';
import { getInstant } from '@bluebell/functions/domain/time/zonedTime';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import NumberInput from '../../../components/form/NumberInput';
import SwitchField from '../../../components/form/SwitchField';
import Grid from '../../../components/Grid';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCommandForm from '../../../hooks/useCommandForm';
import useCachedCommandQuery from '../../../hooks/useCachedCommandQuery';
import useSalon from '../../../hooks/useSalon';
import { SMS_HOURS_TEXT } from './campaignText';
import ChannelField from './ChannelField';
import MessageBubble from './MessageBubble';

const DEFAULT_REMINDERS = { hoursBefore: 24, channel: 'email' };
const SAMPLE_MINUTE_OF_DAY = 10 * 60;
const SMS_HINT = `SMS goes out only between ${SMS_HOURS_TEXT}. Customers it cannot reach get an e-mail.`;

export default function RemindersScreen() {
  const { business, today } = useSalon();
  const { goBack } = useAppNavigation();
  const { data: messaging } = useCachedCommandQuery('getMessagingStatus', {});
  const form = useCommandForm({
    command: 'saveBusiness',
    schema: saveBusinessSchema,
    initialValues: { isEnabled: Boolean(business.reminders), reminders: business.reminders ?? DEFAULT_REMINDERS },
    toInput: (values) => ({ reminders: values.isEnabled ? values.reminders : null }),
    successMessage: 'Reminders saved',
    onSaved: goBack,
  });

  const { isEnabled, reminders } = form.values;
  const day = addDays(today, 1);
  const appointment = { day, start: getInstant(day, SAMPLE_MINUTE_OF_DAY, business.timezone) };
  const { subject, text } = composeReminder({ appointment, business, channel: reminders.channel });

  return (
    <FormScreen
      title="Reminders"
      subtitle="One message before each confirmed visit"
      form={form}
      submit={{ label: 'Save reminders', isAllowedWhenReadOnly: true }}
    >
      <Card>
        <SwitchField
          name="isEnabled"
          label="Remind customers"
          hint="A moved visit gets a new reminder, and a cancelled one gets none."
        />
        {isEnabled && (
          <Grid>
            <Field name="reminders.hoursBefore" label="How long before" as={NumberInput} suffix="hours" />
            <ChannelField
              name="reminders.channel"
              isSmsAvailable={messaging?.isSmsAvailable}
              hint={reminders.channel === 'sms' && SMS_HINT}
            />
          </Grid>
        )}
      </Card>
      <Card title="What a customer gets">
        <MessageBubble subject={subject} content={text} />
        {messaging && (
          <AppText variant="caption" color="secondary">
            Reminders count towards your limit of {formatCount(messaging.limit, 'message')} a day.
          </AppText>
        )}
      </Card>
    </FormScreen>
  );
}
