import { addDays, getWeekRange, listDays } from '@bluebell/functions/domain/time/days';
import { formatDayRange } from '@bluebell/functions/domain/time/timeText';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import Screen from '../../../components/frame/Screen';
import QueryView from '../../../components/QueryView';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCalendar from '../../../hooks/useCalendar';
import useIsWide from '../../../hooks/useIsWide';
import usePreference from '../../../hooks/usePreference';
import useSalon from '../../../hooks/useSalon';
import CalendarGrid from './CalendarGrid';
import CalendarToolbar from './header/CalendarToolbar';
import { formatAppointmentCounts, formatCalendarTitle } from './header/headerText';
import PeriodStepper from './header/PeriodStepper';
import ViewSwitch from './header/ViewSwitch';
import WeekStrip from './header/WeekStrip';
import { parseDayParam, parseInstantParam, toDayParam } from './routeParams';
import useStaffFilter from './useStaffFilter';

/** `start` and `staffId` scroll the grid to an appointment that was just saved. */
export default function CalendarScreen({ day: dayParam, view: viewParam, start, staffId }) {
  const { today } = useSalon();
  const navigation = useNavigation();
  const { openScreen } = useAppNavigation();
  const isWide = useIsWide();
  const [preferredView, setPreferredView] = usePreference('calendarView', 'day');
  const view = ['day', 'week'].includes(viewParam) ? viewParam : preferredView;
  const day = parseDayParam(dayParam) ?? today;
  const days = useMemo(() => (view === 'week' ? listDays(getWeekRange(day)) : [day]), [day, view]);
  const { calendar, appointmentsQuery } = useCalendar(days);
  const staffFilter = useStaffFilter({ view, appointments: calendar.appointments });

  function showView(newView) {
    setPreferredView(newView);
    navigation.setParams({ view: newView });
  }

  const showDay = (newDay) => navigation.setParams({ day: toDayParam(newDay, today) });
  const stepPeriod = (direction) => showDay(addDays(day, direction * days.length));
  const phoneNavigation =
    view === 'day' ? (
      <WeekStrip day={day} onChange={showDay} />
    ) : (
      <PeriodStepper view={view} label={formatDayRange(getWeekRange(day))} onStep={stepPeriod} />
    );
  const grid = (
    <CalendarGrid
      key={view}
      calendar={calendar}
      days={days}
      staff={staffFilter.visibleStaff}
      focus={{ day, staffId, start: parseInstantParam(start) }}
      isLoaded={Boolean(appointmentsQuery.data)}
      onSwipe={stepPeriod}
    />
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      title={formatCalendarTitle({ day, view, today, isWide })}
      subtitle={appointmentsQuery.data ? formatAppointmentCounts(staffFilter.visibleAppointments) : 'Loading…'}
      actions={
        <>
          {isWide && (
            <PeriodStepper view={view} label="Today" onLabelPress={() => showDay(today)} onStep={stepPeriod} />
          )}
          <ViewSwitch value={view} onChange={showView} />
        </>
      }
      headerContent={!isWide && phoneNavigation}
      addAction={{ label: 'New appointment', onPress: () => openScreen('AppointmentForm', { day }) }}
    >
      <CalendarToolbar day={day} staffFilter={staffFilter} onDayChange={showDay} />
      <QueryView query={appointmentsQuery} skeleton={grid}>
        {() => grid}
      </QueryView>
    </Screen>
  );
}
