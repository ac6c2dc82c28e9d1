import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Avatar from '../../../../components/Avatar';
import { SPACE } from '../../../../constants/layout';

const MIN_SIDE_BY_SIDE_WIDTH = 140;

function StaffHeader({ name, left, width }) {
  const isSideBySide = width >= MIN_SIDE_BY_SIDE_WIDTH;
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      aria-label={name}
      style={[styles.header, isSideBySide && styles.sideBySide, { left, width }]}
    >
      <Avatar name={name} size={isSideBySide ? 30 : 26} />
      <AppText
        variant={isSideBySide ? 'strong' : 'badge'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {name}
      </AppText>
    </View>
  );
}

export default memo(StaffHeader);

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: 2,
  },
  sideBySide: { flexDirection: 'row', gap: SPACE.sm },
  name: { flexShrink: 1, maxWidth: '100%' },
});
