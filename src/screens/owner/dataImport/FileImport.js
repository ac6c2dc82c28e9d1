import ImportPreview from './ImportPreview';
import ImportProgress from './ImportProgress';
import useImportRun from './useImportRun';

/** The steps after `file` is chosen: its preview, then the import's progress. */
export default function FileImport({ kind, file, onClose }) {
  const importRun = useImportRun({ kind, fileName: file.fileName });

  return importRun.reading ? (
    <ImportProgress kind={kind} fileName={file.fileName} importRun={importRun} onClose={onClose} />
  ) : (
    <ImportPreview kind={kind} file={file} onImport={importRun.start} onClose={onClose} />
  );
}
