import Card from '../../../components/Card';
import Sheet from '../../../components/overlay/Sheet';
import { SPACE } from '../../../constants/layout';
import useDisclosure from '../../../hooks/useDisclosure';
import BreakdownRows from './BreakdownRows';

const MAX_VISIBLE_ROW_COUNT = 5;

export default function BreakdownCard({ title, rows, onOpen }) {
  const sheet = useDisclosure();
  if (rows.length === 0) return null;

  const showAllAction = { label: 'All', 'aria-label': `${title}: all`, onPress: sheet.open };
  return (
    <Card title={title} action={rows.length > MAX_VISIBLE_ROW_COUNT && showAllAction} gap={SPACE.sm}>
      <BreakdownRows rows={rows.slice(0, MAX_VISIBLE_ROW_COUNT)} onOpen={onOpen} />
      {sheet.isOpen && (
        <Sheet title={title} onClose={sheet.close}>
          <BreakdownRows rows={rows} onOpen={onOpen} />
        </Sheet>
      )}
    </Card>
  );
}
