import { extendStroke, SIGNATURE_SIZE, startStroke } from '@bluebell/functions/domain/clinical/signature';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import SignatureImage from './SignatureImage';

/** An uncontrolled input. It calls `onChange` between strokes, so that drawing does not render the whole form. */
export default function SignaturePad({ label, onChange, error }) {
  const [path, setPath] = useState('');
  const [isDrawing, setIsDrawing] = useState(false);
  const [padWidth, setPadWidth] = useState(SIGNATURE_SIZE.width);

  const reportPath = useEffectEvent(onChange);
  useEffect(() => {
    if (!isDrawing) reportPath(path);
  }, [isDrawing, path]);

  // With no minimum distance, the gesture activates before the enclosing ScrollView can.
  const drawGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      setIsDrawing(true);
      setPath((current) => startStroke(current, { x, y }, padWidth));
    })
    .onUpdate(({ x, y }) => setPath((current) => extendStroke(current, { x, y }, padWidth)))
    .onFinalize(() => setIsDrawing(false));

  return (
    <View style={styles.container}>
      <GestureDetector gesture={drawGesture}>
        <View collapsable={false} onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}>
          <SignatureImage label={label} path={path} isInvalid={Boolean(error)} />
        </View>
      </GestureDetector>
      <Row justify="space-between">
        <AppText variant="caption" color="secondary">
          Use a finger, pen or mouse.
        </AppText>
        <Button label="Clear" variant="link" disabled={path === ''} onPress={() => setPath('')} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: 480 },
});
