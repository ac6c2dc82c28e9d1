import { filterBySearchText, formatCount, joinCaption } from '@bluebell/functions/domain/text';
import { useState } from 'react';
import { sortBy } from 'remeda';
import Screen from '../../../components/frame/Screen';
import ListRow from '../../../components/ListRow';
import RecordList from '../../../components/RecordList';
import SearchInput from '../../../components/SearchInput';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useStaff } from '../../../hooks/useCatalog';
import useIsWide from '../../../hooks/useIsWide';
import { describeRole, getAccessBadge } from './staffText';

const NO_MATCH_STATE = {
  icon: 'search',
  hue: 'grey',
  title: 'Nobody found',
  message: 'Try part of a name, or a role.',
};

export default function StaffScreen() {
  const { openScreen } = useAppNavigation();
  const isWide = useIsWide();
  const staff = useStaff();
  const [searchText, setSearchText] = useState('');
  const matches = filterBySearchText(staff.data, searchText, (member) => `${member.name} ${describeRole(member)}`);

  function renderMember(member) {
    return (
      <ListRow
        avatarName={member.name}
        hue={member.active ? undefined : 'grey'}
        title={member.name}
        caption={joinCaption(describeRole(member), isWide && member.email)}
        badge={getAccessBadge(member)}
        onPress={() => openScreen('StaffMember', { staffId: member.id })}
      />
    );
  }

  return (
    <Screen
      title="Staff"
      subtitle={`${formatCount(staff.active.length, 'person', 'people')} on the team`}
      isScrollable={false}
      addAction={{ label: 'Add staff', onPress: () => openScreen('StaffForm') }}
    >
      <SearchInput label="Search by name or role" value={searchText} onChange={setSearchText} />
      <RecordList
        query={staff}
        records={sortBy(matches, [(member) => member.active, 'desc'])}
        renderRow={renderMember}
        empty={NO_MATCH_STATE}
      />
    </Screen>
  );
}
