import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/layout';
import Card from './Card';
import Divider from './Divider';

/** A card of a few rows with dividers. A list that can grow belongs in RecordList or PagedListCard. */
export default function ListCard({ title, action, children }) {
  return (
    <Card title={title} action={action} gap={0} style={[styles.card, !title && styles.untitled]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.xs },
  untitled: { paddingTop: SPACE.xs },
});
