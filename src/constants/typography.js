export default {
  money: { fontSize: 32, fontWeight: '800' },
  title: { fontSize: 24, fontWeight: '800' },
  section: { fontSize: 17, fontWeight: '800' },
  button: { fontSize: 16, fontWeight: '800' },
  rowTitle: { fontSize: 15, fontWeight: '700' },
  input: { fontSize: 16 },
  body: { fontSize: 14, lineHeight: 20 },
  strong: { fontSize: 14, fontWeight: '700' },
  label: { fontSize: 13, fontWeight: '800' },
  caption: { fontSize: 12, lineHeight: 17 },
  badge: { fontSize: 11, fontWeight: '800' },
  overline: { fontSize: 11, fontWeight: '800', letterSpacing: 0.6, textTransform: 'uppercase' },
};
