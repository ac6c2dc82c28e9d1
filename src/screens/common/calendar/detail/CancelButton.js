import Button from '../../../../components/Button';
import OptionSheet from '../../../../components/overlay/OptionSheet';
import useDisclosure from '../../../../hooks/useDisclosure';
import { askConfirmation } from '../../../../store/feedback';

const SERIES_OPTIONS = [
  { value: false, label: 'Cancel only this visit', icon: 'close-circle', hue: 'red' },
  { value: true, label: 'Cancel this and the later visits', icon: 'albums', hue: 'red' },
];

const REQUEST_TEXT = { label: 'Decline', title: 'Decline this request?', confirmLabel: 'Yes, decline' };
const VISIT_TEXT = { label: 'Cancel visit', title: 'Cancel this visit?', confirmLabel: 'Yes, cancel' };

export default function CancelButton({ appointment, onCancel, ...buttonProps }) {
  const seriesSheet = useDisclosure();
  const { label, ...question } = appointment.status === 'requested' ? REQUEST_TEXT : VISIT_TEXT;

  async function confirmCancellation() {
    const message = 'Its time becomes free for other bookings.';
    if (await askConfirmation({ ...question, message, cancelLabel: 'Keep it', isDestructive: true })) onCancel();
  }

  return (
    <>
      <Button
        label={label}
        icon="close-circle"
        variant="danger"
        isCompact
        isWrite
        {...buttonProps}
        onPress={appointment.seriesId ? seriesSheet.open : confirmCancellation}
      />
      {seriesSheet.isOpen && (
        <OptionSheet
          title="This visit is part of a series"
          options={SERIES_OPTIONS}
          onSelect={(includeFollowing) => onCancel({ includeFollowing })}
          onClose={seriesSheet.close}
        />
      )}
    </>
  );
}
