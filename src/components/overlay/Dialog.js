import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import palette from '../../constants/palette';
import useIsWide from '../../hooks/useIsWide';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import Stack from '../Stack';

// On a phone, a longer label would wrap in half of the dialog's width.
const MAX_SHORT_LABEL_LENGTH = 13;

export default function Dialog({ title, message, confirmLabel, cancelLabel, isDestructive, onAnswer }) {
  const isWide = useIsWide();
  const hasLongLabel = [confirmLabel, cancelLabel].some((label) => label?.length > MAX_SHORT_LABEL_LENGTH);
  const ButtonLayout = hasLongLabel && !isWide ? Stack : ButtonRow;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <View style={styles.scrim}>
        <Card gap={SPACE.lg} style={styles.card}>
          <AppText variant="section" role="heading" aria-level={2}>
            {title}
          </AppText>
          <ScrollView>
            <AppText color="secondary">{message}</AppText>
          </ScrollView>
          <ButtonLayout>
            {cancelLabel ? <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} /> : null}
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
          </ButtonLayout>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg, backgroundColor: palette.scrim },
  card: { width: '100%', maxWidth: 420, maxHeight: '85%', padding: 20, borderRadius: RADIUS.header },
});
