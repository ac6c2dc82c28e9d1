import { StyleSheet } from 'react-native';

// Below this width the sidebar leaves too little room for the columns.
export const TABLE_BREAKPOINT = 960;

/** By column id. */
export const cellStyles = StyleSheet.create({
  person: { flex: 5 },
  day: { flex: 2 },
  time: { flex: 3 },
  hours: { flex: 3 },
});
