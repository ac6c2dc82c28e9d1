import QueryView from '../QueryView';
import Screen from './Screen';

/** For a screen whose header or form needs its data: a plain frame until `query` loads, then `children(data)`. */
export default function QueryScreen({ query, skeleton, children, ...screenProps }) {
  if (query.data) return children(query.data);
  return (
    <Screen {...screenProps}>
      <QueryView query={query} skeleton={skeleton} />
    </Screen>
  );
}
