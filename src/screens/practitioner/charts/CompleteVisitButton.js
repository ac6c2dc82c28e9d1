import Button from '../../../components/Button';
import useStatusActions from '../../common/calendar/detail/useStatusActions';

export default function CompleteVisitButton({ appointment }) {
  const { isBusy, setStatus } = useStatusActions(appointment);
  return <Button label="Complete visit" isWrite isBusy={isBusy} onPress={() => setStatus('completed')} />;
}
