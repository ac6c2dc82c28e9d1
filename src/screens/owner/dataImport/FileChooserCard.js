import { buildImportableTable } from '@bluebell/functions/domain/dataExport/importableTables';
import { MAX_FILE_BYTES, MAX_ROW_COUNT_BY_KIND, MEGABYTE } from '@bluebell/functions/domain/dataImport/limits';
import { formatCount } from '@bluebell/functions/domain/text';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ChipGroup from '../../../components/ChipGroup';
import ListRow from '../../../components/ListRow';
import SectionTitle from '../../../components/SectionTitle';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { shareCsv } from '../../../services/csvSharing';
import { pickImportFile } from '../../../services/dataImport';
import { toOptions } from '../../../utils/options';
import { IMPORT_KIND_DISPLAY } from './importKinds';

export default function FileChooserCard({ kind, onChangeKind, onPick }) {
  const { label, icon, hue, hint } = IMPORT_KIND_DISPLAY[kind];
  const chooseFile = useAsyncAction(async () => onPick(await pickImportFile()));
  const shareTemplate = useAsyncAction(() =>
    shareCsv({ title: `${label} template`, rows: buildImportableTable(kind) }),
  );

  return (
    <>
      <SectionTitle title="What is in the file?" />
      <ChipGroup
        label="Kind of records"
        options={toOptions(IMPORT_KIND_DISPLAY)}
        value={kind}
        onChange={onChangeKind}
        isScrollable
      />
      <Card>
        <ListRow icon={icon} hue={hue} title={label} caption={hint} />
        <Button label="Choose file" icon="document-attach" isWrite onPress={chooseFile.run} />
        <AppText variant="caption" color="secondary" align="center">
          CSV or XLSX, up to {formatCount(MAX_ROW_COUNT_BY_KIND[kind], 'row')} and {MAX_FILE_BYTES / MEGABYTE} MB. You
          check a preview before anything is saved.
        </AppText>
        <Button label="Download a template" icon="download" variant="link" onPress={shareTemplate.run} />
      </Card>
    </>
  );
}
