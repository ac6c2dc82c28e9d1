import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Row from '../Row';
import Touchable from '../Touchable';
import { getInputSurfaceStyle } from './inputSurface';

/** Looks like an input and opens a picker. With `onClear`, a chosen value can be removed. */
export default function InputButton({
  label,
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  error,
  onClear,
  ...touchableProps
}) {
  return (
    <Row gap={0}>
      <Touchable
        aria-label={`${label}: ${text || placeholder}`}
        style={[getInputSurfaceStyle({ error }), styles.fill]}
        {...touchableProps}
      >
        <AppText variant="input" color={text ? 'text' : 'muted'} numberOfLines={2} style={styles.text}>
          {text || placeholder}
        </AppText>
        <Icon name={icon} size={18} />
      </Touchable>
      {onClear && text ? (
        <IconButton icon="close-circle" label={`Clear ${label}`} variant="plain" onPress={onClear} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  text: { flex: 1, marginVertical: SPACE.sm },
});
