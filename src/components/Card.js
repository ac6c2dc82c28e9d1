import { StyleSheet } from 'react-native';
import { RADIUS, SHADOW, SPACE } from '../constants/layout';
import palette from '../constants/palette';
import SectionTitle from './SectionTitle';
import Stack from './Stack';

export const CARD_SURFACE = {
  borderRadius: RADIUS.card,
  borderWidth: 1,
  borderColor: palette.cardEdge,
  backgroundColor: palette.card,
  boxShadow: SHADOW.card,
};

export default function Card({ title, action, style, children, ...stackProps }) {
  return (
    <Stack style={[styles.card, style]} {...stackProps}>
      {title ? <SectionTitle title={title} action={action} /> : null}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_SURFACE, padding: SPACE.lg },
});
