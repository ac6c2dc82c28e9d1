import { Linking } from 'react-native';
import IconButton from '../../../components/IconButton';
import { showToast } from '../../../store/feedback';

export default function CallButton({ phone }) {
  function startCall() {
    Linking.openURL(`tel:${phone}`).catch(() => showToast('This device cannot make calls', { isError: true }));
  }

  return <IconButton icon="call" label="Call customer" onPress={startCall} />;
}
