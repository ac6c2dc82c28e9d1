import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/layout';
import Card from './Card';
import DividedRows from './DividedRows';

/** A card of a few rows with dividers. A list that can grow belongs in RecordList or PagedListCard. */
export default function ListCard({ title, action, children }) {
  return (
    <Card title={title} action={action} gap={0} style={[styles.card, !title && styles.untitled]}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.xs },
  untitled: { paddingTop: SPACE.xs },
});
