import { findLikelyDuplicates } from '@bluebell/functions/domain/customers/duplicates';
import { formatPhone } from '@bluebell/functions/domain/phone';
import { formatCount } from '@bluebell/functions/domain/text';
import { useMemo, useState } from 'react';
import { unique } from 'remeda';
import Button from '../../../components/Button';
import Screen from '../../../components/frame/Screen';
import ListRow from '../../../components/ListRow';
import RecordList from '../../../components/RecordList';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useSalon from '../../../hooks/useSalon';
import MergeSheet from './MergeSheet';

const EMPTY_STATE = {
  icon: 'checkmark-done',
  hue: 'green',
  title: 'No likely duplicates',
  message: 'No two customers share a name or a phone. You can still merge any two yourself.',
};

function describeMatch({ hasSameName, hasSamePhone }) {
  if (hasSameName && hasSamePhone) return 'Same name and phone';
  return hasSamePhone ? 'Same phone' : 'Same name';
}

export default function DuplicatesScreen() {
  const { business } = useSalon();
  const directory = useCustomerDirectory();
  const pairs = useMemo(() => findLikelyDuplicates(directory.data ?? []), [directory.data]);
  const [mergeValues, setMergeValues] = useState(null);

  function renderPair(pair) {
    const entries = [pair.first, pair.second];
    const phones = unique(entries.map((entry) => formatPhone(entry.phone, business.country)));
    return (
      <ListRow
        avatarName={pair.first.name}
        title={unique(entries.map((entry) => entry.name)).join(' / ')}
        maxTitleLines={6}
        caption={[describeMatch(pair), ...phones].filter(Boolean).join('\n')}
        isWrite
        onPress={() => setMergeValues({ keptId: pair.first.id, duplicateId: pair.second.id })}
      />
    );
  }

  return (
    <Screen
      isNarrow
      isScrollable={false}
      title="Duplicate customers"
      subtitle={pairs.length > 0 ? `${formatCount(pairs.length, 'pair')} to look at` : 'Find and merge them'}
      footer={
        <Button
          label="Merge any two"
          variant="secondary"
          isWrite
          onPress={() => setMergeValues({ keptId: null, duplicateId: null })}
        />
      }
    >
      <RecordList query={directory} records={pairs} renderRow={renderPair} empty={EMPTY_STATE} />
      {mergeValues && <MergeSheet initialValues={mergeValues} onClose={() => setMergeValues(null)} />}
    </Screen>
  );
}
