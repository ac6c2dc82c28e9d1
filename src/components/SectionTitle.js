import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import Row from './Row';

/** `action` holds the props of a link button at the right. */
export default function SectionTitle({ title, action }) {
  return (
    <Row>
      <AppText variant="section" role="heading" aria-level={2} style={styles.title}>
        {title}
      </AppText>
      {action ? <Button variant="link" style={styles.action} {...action} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  // Keeps the full touch target without making the title's line taller.
  action: { marginVertical: -11, justifyContent: 'flex-end' },
});
