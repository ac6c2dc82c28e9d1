import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { SPACE } from '../../../constants/layout';
import FigureLines from './FigureLines';

export default function FigureCard({ section, onOpen, children }) {
  return (
    <Card title={section.title} gap={SPACE.xs} style={styles.card}>
      {section.explanation ? <AppText color="secondary">{section.explanation}</AppText> : null}
      {children}
      <FigureLines lines={section.lines} onOpen={onOpen} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.xs },
});
