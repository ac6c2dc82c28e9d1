import QueryScreen from '../../../components/frame/QueryScreen';
import { useNamedRecords } from '../../../hooks/useCatalog';
import { CARD_TEMPLATES_QUERY } from '../../../services/queries/catalog';
import { getRecordQuery } from '../../../utils/recordQuery';
import CardTemplateForm, { createBlankTemplate } from './CardTemplateForm';

/** `group` is `course`, `prepaid` or `gift`, and applies to a new template only. */
export default function CardTemplateFormScreen({ id, group = 'course' }) {
  const templates = useNamedRecords(id && CARD_TEMPLATES_QUERY);
  if (!id) return <CardTemplateForm template={createBlankTemplate(group)} />;
  return (
    <QueryScreen title="Edit card" isNarrow query={getRecordQuery(templates, id)}>
      {(template) => <CardTemplateForm template={template} />}
    </QueryScreen>
  );
}
