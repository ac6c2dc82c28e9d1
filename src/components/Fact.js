import AppText from './AppText';
import Stack from './Stack';

export default function Fact({ label, value, color }) {
  return (
    <Stack gap={3}>
      <AppText variant="overline" color="muted">
        {label}
      </AppText>
      <AppText variant="rowTitle" color={color} selectable>
        {value || '–'}
      </AppText>
    </Stack>
  );
}
