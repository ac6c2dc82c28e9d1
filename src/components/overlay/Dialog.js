import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import palette from '../../constants/palette';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';

export default function Dialog({ title, message, confirmLabel, cancelLabel, isDestructive, onAnswer }) {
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
          <ButtonRow>
            {cancelLabel ? <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} /> : null}
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
          </ButtonRow>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg, backgroundColor: palette.scrim },
  card: { width: '100%', maxWidth: 420, maxHeight: '85%', padding: 20, borderRadius: RADIUS.header },
});
