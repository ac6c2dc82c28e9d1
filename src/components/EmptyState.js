import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/layout';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import IconBadge from './IconBadge';

/** `action` holds the props of the button that fills the list. */
export default function EmptyState({ icon, hue, title, message, action }) {
  return (
    <Card align="center" gap={SPACE.sm} style={styles.card}>
      <IconBadge icon={icon} hue={hue} size={68} />
      <AppText variant="section" align="center" style={styles.spaced}>
        {title}
      </AppText>
      <AppText color="secondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {action ? <Button variant="secondary" isCompact style={styles.spaced} {...action} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 32 },
  spaced: { marginTop: SPACE.sm },
  message: { maxWidth: 380 },
});
