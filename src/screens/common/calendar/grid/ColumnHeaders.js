import { StyleSheet, View } from 'react-native';
import { unique } from 'remeda';
import palette from '../../../../constants/palette';
import DayHeader from './DayHeader';
import { COLUMN_HEADER_HEIGHT } from './geometry';
import StaffHeader from './StaffHeader';

/** Names the staff members in the day view, the days in one person's week, and both in a week of several people. */
export default function ColumnHeaders({ columns, mountedColumns, columnWidth }) {
  const days = unique(columns.map((column) => column.day));
  const staffCount = columns.length / days.length;
  const isWeek = days.length > 1;

  return (
    <View style={styles.headers}>
      {isWeek &&
        days.map((day) => (
          <DayHeader key={day} day={day} width={staffCount * columnWidth} isAboveStaff={staffCount > 1} />
        ))}
      {(!isWeek || staffCount > 1) &&
        mountedColumns.map(({ column, left }) => (
          <StaffHeader key={column.key} name={column.member.name} left={left} width={columnWidth} isBelowDay={isWeek} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  headers: {
    height: COLUMN_HEADER_HEIGHT,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: palette.cardEdge,
  },
});
