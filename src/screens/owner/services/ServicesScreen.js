import { filterBySearchText, formatCount, joinCaption } from '@bluebell/functions/domain/text';
import { formatDuration } from '@bluebell/functions/domain/time/timeText';
import { useState } from 'react';
import { sortBy } from 'remeda';
import ChipGroup from '../../../components/ChipGroup';
import Screen from '../../../components/frame/Screen';
import ListRow from '../../../components/ListRow';
import RecordList from '../../../components/RecordList';
import SearchInput from '../../../components/SearchInput';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useCatalog';
import useIsWide from '../../../hooks/useIsWide';
import useSalon from '../../../hooks/useSalon';
import useWriteBlockReason from '../../../hooks/useWriteBlockReason';
import { ARCHIVED_BADGE, getServiceSymbol } from '../../../utils/catalogDisplay';
import { formatServiceCommission, listCategoryOptions } from './serviceDisplay';
import ServiceSheet from './ServiceSheet';

const CLINICAL_BADGE = { label: 'Clinical', hue: 'purple' };
const NO_MATCH_STATE = {
  icon: 'search',
  hue: 'grey',
  title: 'No service found',
  message: 'Try part of the name, or another category.',
};

export default function ServicesScreen() {
  const { business, formatMoney, hasPermission } = useSalon();
  const isWide = useIsWide();
  const { openScreen } = useAppNavigation();
  const isWriteBlocked = useWriteBlockReason() !== null;
  const services = useServices();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState(null);
  const [viewedId, setViewedId] = useState(null);

  const canEdit = hasPermission('manageServices');
  const openForm = (id) => openScreen('ServiceForm', { id });
  const openService = canEdit && !isWriteBlocked ? openForm : setViewedId;
  const categoryOptions = listCategoryOptions(services.data ?? []);
  const categoryServices = (services.data ?? []).filter((service) => !category || service.category === category);
  const matches = filterBySearchText(categoryServices, searchText, (service) => `${service.name} ${service.category}`);

  const hasNoServices = services.data?.length === 0;
  const noServicesState = {
    icon: 'flower',
    title: 'No services yet',
    message: canEdit ? 'Add what you offer, so that it can be booked and sold.' : 'The owner adds them here.',
    action: canEdit && { label: 'Add a service', isWrite: true, onPress: openForm },
  };
  const renderService = (service) => (
    <ListRow
      {...getServiceSymbol(service)}
      title={service.name}
      caption={joinCaption(
        service.category,
        formatDuration(service.durationMin),
        isWide && canEdit && service.commissionValue > 0 && `${formatServiceCommission(service, business)} commission`,
      )}
      value={formatMoney(service.price)}
      badge={service.active ? service.isClinical && CLINICAL_BADGE : ARCHIVED_BADGE}
      onPress={() => openService(service.id)}
    />
  );

  return (
    <Screen
      title="Services"
      subtitle={services.data && `${formatCount(services.active.length, 'service')} on offer`}
      isScrollable={false}
      addAction={canEdit && { label: 'New service', onPress: openForm }}
    >
      {!hasNoServices && <SearchInput label="Search services" value={searchText} onChange={setSearchText} />}
      {(categoryOptions.length > 1 || category !== null) && (
        <ChipGroup
          label="Filter by category"
          options={[{ value: null, label: 'All' }, ...categoryOptions]}
          value={category}
          onChange={setCategory}
          isScrollable
        />
      )}
      <RecordList
        query={services}
        records={sortBy(
          matches,
          (service) => !service.active,
          (service) => service.category,
        )}
        renderRow={renderService}
        empty={hasNoServices ? noServicesState : NO_MATCH_STATE}
      />
      {viewedId ? <ServiceSheet service={services.byId[viewedId]} onClose={() => setViewedId(null)} /> : null}
    </Screen>
  );
}
