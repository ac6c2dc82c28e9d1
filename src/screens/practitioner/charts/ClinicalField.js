import AppText from '../../../components/AppText';
import Stack from '../../../components/Stack';

/** As Fact, but in body type, because clinical text can run to paragraphs. */
export default function ClinicalField({ label, text }) {
  return (
    <Stack gap={2}>
      <AppText variant="overline" color="muted">
        {label}
      </AppText>
      <AppText color={text ? 'text' : 'secondary'} selectable>
        {text || 'None recorded'}
      </AppText>
    </Stack>
  );
}
