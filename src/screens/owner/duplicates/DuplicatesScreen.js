import { findLikelyDuplicates } from '@bluebell/functions/domain/customers/duplicates';
import { formatPhone } from '@bluebell/functions/domain/phone';
import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import { useMemo, useState } from 'react';
import { unique } from 'remeda';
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

function getMatchBadge({ hasSameName, hasSamePhone }) {
  if (hasSameName && hasSamePhone) return { label: 'Name and phone', hue: 'red' };
  return hasSamePhone ? { label: 'Same phone', hue: 'orange' } : { label: 'Same name', hue: 'grey' };
}

export default function DuplicatesScreen() {
  const { business } = useSalon();
  const directory = useCustomerDirectory();
  const pairs = useMemo(() => findLikelyDuplicates(directory.data ?? []), [directory.data]);
  const [mergeValues, setMergeValues] = useState(null);

  function renderPair(pair) {
    const entries = [pair.first, pair.second];
    return (
      <ListRow
        avatarName={pair.first.name}
        title={unique(entries.map((entry) => entry.name)).join(' and ')}
        caption={joinCaption(...unique(entries.map((entry) => formatPhone(entry.phone, business.country))))}
        badge={getMatchBadge(pair)}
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
      subtitle={directory.data && `${formatCount(pairs.length, 'pair')} to look at`}
      addAction={{
        label: 'Merge any two',
        icon: 'git-merge',
        onPress: () => setMergeValues({ keptId: null, duplicateId: null }),
      }}
    >
      <RecordList query={directory} records={pairs} renderRow={renderPair} empty={EMPTY_STATE} />
      {mergeValues && <MergeSheet initialValues={mergeValues} onClose={() => setMergeValues(null)} />}
    </Screen>
  );
}
