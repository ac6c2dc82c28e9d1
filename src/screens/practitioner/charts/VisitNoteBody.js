import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Grid from '../../../components/Grid';
import Stack from '../../../components/Stack';
import { NOTE_FIELD_LABELS } from '../../../constants/clinicalLabels';
import { RADIUS, SPACE } from '../../../constants/layout';
import palette from '../../../constants/palette';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useDisclosure from '../../../hooks/useDisclosure';
import useSalon from '../../../hooks/useSalon';
import { formatAmendmentHeading, formatNoteSignature, listFilledFields } from '../../../utils/clinicalText';
import AmendNoteSheet from './AmendNoteSheet';
import ClinicalField from './ClinicalField';
import FollowUpRow from './FollowUpRow';

export default function VisitNoteBody({ note, isReadOnly, onChanged }) {
  const { business, member } = useSalon();
  const { openScreen } = useAppNavigation();
  const amendSheet = useDisclosure();

  const { id, customerId, content, signature } = note;
  const canChange = !isReadOnly && note.authorStaffId === member.id;
  const isSigned = note.status === 'signed';

  return (
    <Stack style={styles.body}>
      <Grid>
        {listFilledFields(content, NOTE_FIELD_LABELS).map(({ name, label, text }) => (
          <ClinicalField key={name} label={label} text={text} />
        ))}
      </Grid>
      {!isReadOnly && isSigned && content.followUpDay ? <FollowUpRow note={note} /> : null}
      {isSigned && (
        <AppText variant="caption" color="secondary">
          {formatNoteSignature(signature, business.timezone)}
        </AppText>
      )}
      {note.amendments.map((amendment, index) => (
        <Stack key={index} gap={2} style={styles.amendment}>
          <AppText variant="caption" color="purple">
            {formatAmendmentHeading(amendment, business.timezone)}
          </AppText>
          <AppText selectable>{amendment.text}</AppText>
        </Stack>
      ))}
      {canChange && isSigned && (
        <Button label="Add amendment" icon="add" variant="link" isWrite onPress={amendSheet.open} />
      )}
      {canChange && !isSigned && (
        <Button
          label="Continue draft"
          variant="secondary"
          isCompact
          isWrite
          onPress={() => openScreen('VisitNote', { customerId, id })}
        />
      )}
      {amendSheet.isOpen && <AmendNoteSheet noteId={id} onSaved={onChanged} onClose={amendSheet.close} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  body: { paddingVertical: SPACE.md },
  amendment: { padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: palette.hues.purple.tint },
});
