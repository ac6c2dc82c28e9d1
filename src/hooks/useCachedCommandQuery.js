import { sendCommand } from '../services/callables';
import useCachedAsyncResult from './useCachedAsyncResult';

/** As useCommandQuery, but shows the last result for the same input while it loads. Never use it for a chart. */
export default function useCachedCommandQuery(name, input) {
  return useCachedAsyncResult(input ? `${name}/${JSON.stringify(input)}` : null, () => sendCommand(name, input));
}
