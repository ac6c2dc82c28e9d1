import { SIGNATURE_SIZE } from '@bluebell/functions/domain/clinical/signature';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { RADIUS } from '../../../constants/layout';
import palette from '../../../constants/palette';

export default function SignatureImage({ label, path, isInvalid = false }) {
  return (
    <View role="img" aria-label={label} accessible style={[styles.frame, isInvalid && styles.invalid]}>
      <View style={styles.baseline} />
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`}>
        {path ? (
          <Path
            d={path}
            fill="none"
            stroke={palette.text}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ) : null}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.fieldEdge,
    borderRadius: RADIUS.field,
    backgroundColor: palette.inset,
  },
  baseline: {
    position: 'absolute',
    left: '8%',
    right: '8%',
    bottom: '22%',
    height: 1,
    backgroundColor: palette.brandSoft,
  },
  invalid: { borderColor: palette.danger },
});
