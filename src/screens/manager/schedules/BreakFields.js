import { MAX_BREAKS_PER_DAY } from '@bluebell/functions/domain/schedules/schemas';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import useFormField from '../../../hooks/useFormField';
import PeriodFields from './PeriodFields';

const DEFAULT_BREAK = { startMinute: 13 * 60, endMinute: 14 * 60 };

export default function BreakFields({ name }) {
  const { value: breaks, onChange } = useFormField(name);

  function renderBreak(_period, index) {
    const label = breaks.length > 1 ? `Break ${index + 1}` : 'Break';
    const removeBreak = () => onChange(breaks.filter((_, otherIndex) => otherIndex !== index));
    return (
      <View key={index}>
        <PeriodFields name={`${name}.${index}`} startLabel={`${label} starts`} endLabel={`${label} ends`} />
        <Row>
          <Button variant="link" icon="trash" label={`Remove ${label.toLowerCase()}`} onPress={removeBreak} />
        </Row>
      </View>
    );
  }

  return (
    <>
      {breaks.map(renderBreak)}
      {breaks.length < MAX_BREAKS_PER_DAY && (
        <Button
          variant="secondary"
          isCompact
          icon="cafe"
          label="Add a break"
          onPress={() => onChange([...breaks, DEFAULT_BREAK])}
        />
      )}
    </>
  );
}
