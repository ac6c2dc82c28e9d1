import { ActivityIndicator } from 'react-native';
import { SPACE } from '../../constants/layout';
import palette from '../../constants/palette';
import BrandMark from '../BrandMark';
import Stack from '../Stack';

export default function LaunchIndicator() {
  return (
    <Stack gap={SPACE.xl} align="center">
      <BrandMark size={72} />
      <ActivityIndicator aria-label="Loading" color={palette.accent} />
    </Stack>
  );
}
