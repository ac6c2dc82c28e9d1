import Sheet from '../../../components/overlay/Sheet';
import SheetList from '../../../components/overlay/SheetList';
import KeptRecordRow from './KeptRecordRow';

export default function KeptRecordsSheet({ importRecord: { kind, keptIds }, onClose }) {
  return (
    <Sheet
      title="Kept after the undo"
      subtitle="These were used after they were imported"
      isScrollable={false}
      onClose={onClose}
    >
      <SheetList items={keptIds} getKey={String} renderRow={(id) => <KeptRecordRow kind={kind} id={id} />} />
    </Sheet>
  );
}
