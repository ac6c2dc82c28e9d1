import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import { sortBy } from 'remeda';
import Grid from '../../../components/Grid';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import QueryView from '../../../components/QueryView';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useNamedRecords, useServices } from '../../../hooks/useCatalog';
import useSalon from '../../../hooks/useSalon';
import { CARD_TEMPLATES_QUERY } from '../../../services/queries/catalog';
import { ARCHIVED_BADGE, getTemplateGroup, TEMPLATE_GROUPS } from '../../../utils/catalogDisplay';
import { GROUP_DESCRIPTIONS } from './groupDescriptions';

export default function CardTemplateList() {
  const { formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const templatesQuery = useNamedRecords(CARD_TEMPLATES_QUERY);
  const services = useServices().byId;

  function describeTemplate({ kind, sessions, serviceId, creditValue, validDays }) {
    return joinCaption(
      kind === 'course'
        ? `${sessions} × ${services[serviceId]?.name ?? 'service'}`
        : `Worth ${formatMoney(creditValue)}`,
      validDays ? formatCount(validDays, 'day') : 'no end date',
    );
  }

  function renderGroup([group, { label, noun, symbol }]) {
    const templates = templatesQuery.data.filter((template) => getTemplateGroup(template) === group);
    const addTemplate = () => openScreen('CardTemplateForm', { group });
    const action = {
      label: 'New',
      'aria-label': `New ${noun}`,
      icon: 'add-circle',
      isWrite: true,
      onPress: addTemplate,
    };
    return (
      <ListCard key={group} title={label} action={action}>
        {sortBy(templates, (template) => !template.active).map((template) => (
          <ListRow
            key={template.id}
            {...symbol}
            title={template.name}
            caption={describeTemplate(template)}
            value={formatMoney(template.price)}
            badge={!template.active && ARCHIVED_BADGE}
            onPress={() => openScreen('CardTemplateForm', { id: template.id })}
          />
        ))}
        {templates.length === 0 && (
          <ListRow
            {...symbol}
            title={`No ${noun}s yet`}
            caption={GROUP_DESCRIPTIONS[group]}
            isWrite
            onPress={addTemplate}
          />
        )}
      </ListCard>
    );
  }

  return (
    <QueryView query={templatesQuery}>
      {() => (
        <Grid>
          {Object.entries(TEMPLATE_GROUPS).map(renderGroup)}
          <ListCard title="Customers’ cards">
            <ListRow
              icon="hourglass"
              hue="purple"
              title="Cards that end soon"
              caption="Remind people to use what is left"
              onPress={() => openScreen('EndingCards')}
            />
            <ListRow
              icon="albums"
              hue="green"
              title="Cards in use"
              caption="Check a card or a gift voucher"
              onPress={() => openScreen('EndingCards', { status: 'active' })}
            />
          </ListCard>
        </Grid>
      )}
    </QueryView>
  );
}
