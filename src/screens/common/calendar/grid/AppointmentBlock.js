import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../../components/Icon';
import palette from '../../../../constants/palette';
import AppointmentButton from './AppointmentButton';
import { getBlockFrame } from './geometry';

function AppointmentBlock({ scale, customerName, staffName, onPress, ...block }) {
  const { endMinute, cleanupEndMinute } = block;
  return (
    <>
      {cleanupEndMinute > endMinute && (
        <View
          style={[
            styles.cleanup,
            getBlockFrame(scale, { ...block, startMinute: endMinute, endMinute: cleanupEndMinute }),
          ]}
        >
          <Icon name="sparkles" size={11} />
        </View>
      )}
      <AppointmentButton
        block={block}
        frame={getBlockFrame(scale, block)}
        customerName={customerName}
        staffName={staffName}
        onPress={onPress}
      />
    </>
  );
}

export default memo(AppointmentBlock);

const styles = StyleSheet.create({
  cleanup: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: palette.skeleton,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
