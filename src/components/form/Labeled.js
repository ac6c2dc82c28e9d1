import AppText from '../AppText';
import Stack from '../Stack';

/** A label above an input, and its error or hint below. */
export default function Labeled({ label, hint, error, style, children }) {
  return (
    <Stack gap={6} style={style}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error ? (
        <AppText variant="caption" color="danger" role="alert">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      ) : null}
    </Stack>
  );
}
