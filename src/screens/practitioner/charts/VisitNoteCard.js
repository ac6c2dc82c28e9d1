import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Grid from '../../../components/Grid';
import ListRow from '../../../components/ListRow';
import Stack from '../../../components/Stack';
import { NOTE_FIELD_LABELS } from '../../../constants/clinicalLabels';
import { RADIUS, SPACE } from '../../../constants/layout';
import palette from '../../../constants/palette';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useStaff } from '../../../hooks/useCatalog';
import useDisclosure from '../../../hooks/useDisclosure';
import useSalon from '../../../hooks/useSalon';
import {
  formatAmendmentHeading,
  formatNoteSignature,
  formatServiceNames,
  listFilledFields,
} from '../../../utils/clinicalText';
import AmendNoteSheet from './AmendNoteSheet';
import ClinicalField from './ClinicalField';
import FollowUpRow from './FollowUpRow';
import { NOTE_STATUS_BADGES } from './noteStatusBadges';

export default function VisitNoteCard({ note, onChanged }) {
  const { business, member } = useSalon();
  const { openScreen } = useAppNavigation();
  const staff = useStaff();
  const amendSheet = useDisclosure();

  const { id, customerId, content, signature } = note;
  const isAuthor = note.authorStaffId === member.id;
  const isSigned = note.status === 'signed';

  return (
    <Card style={styles.card}>
      <ListRow
        icon="document-text"
        hue="purple"
        title={formatServiceNames(note.services)}
        caption={joinCaption(formatDay(note.day), staff.byId[note.authorStaffId]?.name)}
        badge={NOTE_STATUS_BADGES[note.status]}
      />
      <Grid>
        {listFilledFields(content, NOTE_FIELD_LABELS).map(({ name, label, text }) => (
          <ClinicalField key={name} label={label} text={text} />
        ))}
      </Grid>
      {isSigned && content.followUpDay ? <FollowUpRow note={note} /> : null}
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
      {isAuthor && isSigned && (
        <Button label="Add amendment" icon="add" variant="link" isWrite onPress={amendSheet.open} />
      )}
      {isAuthor && !isSigned && (
        <Button
          label="Continue draft"
          variant="secondary"
          isCompact
          isWrite
          onPress={() => openScreen('VisitNote', { customerId, id })}
        />
      )}
      {amendSheet.isOpen && <AmendNoteSheet noteId={id} onSaved={onChanged} onClose={amendSheet.close} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs },
  amendment: { padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: palette.hues.purple.tint },
});
