import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { SPACE, TOUCH_TARGET } from '../../../constants/layout';
import useIsWide from '../../../hooks/useIsWide';
import { cellStyles, TABLE_BREAKPOINT } from './shiftTableLayout';

const SORT_DISPLAY = {
  asc: { icon: 'arrow-up', color: 'sky', labelSuffix: ', ascending' },
  desc: { icon: 'arrow-down', color: 'sky', labelSuffix: ', descending' },
  none: { icon: 'swap-vertical', color: 'secondary', labelSuffix: '' },
};

export default function ShiftTableHeader({ columns }) {
  const isWide = useIsWide(TABLE_BREAKPOINT);

  function renderSortButton(column) {
    const { icon, color, labelSuffix } = SORT_DISPLAY[column.getIsSorted() || 'none'];
    return (
      <Touchable
        key={column.id}
        aria-label={`Sort by ${column.columnDef.header}${labelSuffix}`}
        onPress={() => column.toggleSorting()}
        style={[styles.button, isWide && cellStyles[column.id]]}
      >
        <AppText variant="overline" color={color}>
          {column.columnDef.header}
        </AppText>
        <Icon name={icon} size={14} color={color} />
      </Touchable>
    );
  }

  return (
    <Row justify="space-between" wrap style={styles.header}>
      {columns.map(renderSortButton)}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -SPACE.md, marginTop: -SPACE.sm, paddingHorizontal: SPACE.lg },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
  },
});
