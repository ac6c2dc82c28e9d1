/** Props for a vertical ScrollView or FlatList. It is a tab stop, so that a keyboard can scroll one that holds no control. */
export const SCROLL_REGION_PROPS = { tabIndex: 0, keyboardShouldPersistTaps: 'handled' };
