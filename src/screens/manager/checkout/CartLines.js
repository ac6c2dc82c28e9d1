import { useState } from 'react';
import ListCard from '../../../components/ListCard';
import CartActions from './CartActions';
import CartLineRow from './CartLineRow';
import LineSheet from './LineSheet';
import useTill from './useTill';

export default function CartLines({ onAddItem }) {
  const { lines } = useTill().preview;
  const [editedLineId, setEditedLineId] = useState(null);
  const editedLine = lines.find((line) => line.id === editedLineId);
  return (
    <>
      <ListCard>
        {lines.map((line) => (
          <CartLineRow key={line.id} line={line} onPress={() => setEditedLineId(line.id)} />
        ))}
        <CartActions onAddItem={onAddItem} />
      </ListCard>
      {editedLine && <LineSheet line={editedLine} onClose={() => setEditedLineId(null)} />}
    </>
  );
}
