import { useState } from 'react';
import Screen from '../../../components/frame/Screen';
import FileChooserCard from './FileChooserCard';
import FileImport from './FileImport';
import PastImports from './PastImports';

export default function ImportScreen() {
  const [kind, setKind] = useState('customers');
  const [file, setFile] = useState(null);

  if (file) return <FileImport kind={kind} file={file} onClose={() => setFile(null)} />;
  return (
    <Screen isNarrow title="Import" subtitle="Bring your records from another system">
      <FileChooserCard kind={kind} onChangeKind={setKind} onPick={setFile} />
      <PastImports />
    </Screen>
  );
}
