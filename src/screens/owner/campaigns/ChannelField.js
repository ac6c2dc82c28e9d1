import ChipGroup from '../../../components/ChipGroup';
import Field from '../../../components/form/Field';
import { CHANNEL_DISPLAY } from './campaignText';

/** `isSmsAvailable` is undefined until the server has answered. */
export default function ChannelField({ name, isSmsAvailable, hint }) {
  const isSmsDisabled = isSmsAvailable === false;
  return (
    <Field
      name={name}
      label="Send by"
      as={ChipGroup}
      options={[
        { value: 'email', ...CHANNEL_DISPLAY.email },
        { value: 'sms', ...CHANNEL_DISPLAY.sms, disabled: isSmsDisabled },
      ]}
      hint={isSmsDisabled ? 'SMS is not available, because no SMS provider is connected to Bluebell.' : hint}
    />
  );
}
