import { sendCommand } from '../services/callables';
import useAsyncResult from './useAsyncResult';

/** Reads through an `isQuery` command; a falsy `input` reads nothing. The result is never cached or stored. */
export default function useCommandQuery(name, input) {
  return useAsyncResult(input ? JSON.stringify([name, input]) : null, () => sendCommand(name, input));
}
