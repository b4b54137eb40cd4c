import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NoEstimateCard } from '@/components/cycle/NoEstimateCard';
import { ForecastDayCard } from '@/components/forecast/ForecastDayCard';
import { PeakWindows } from '@/components/forecast/PeakWindows';
import { AppText } from '@/components/ui/AppText';
import { PageHeading } from '@/components/ui/PageHeading';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TabPage } from '@/components/ui/TabPage';
import { TextButton } from '@/components/ui/TextButton';
import { useHealthRefresh } from '@/hooks/use-health-refresh';
import { useLoadedPatterns } from '@/hooks/use-loaded-patterns';
import { useAppSelector } from '@/hooks/use-store';
import { selectForecastNotes } from '@/store/pattern-selectors';
import { selectForecast } from '@/store/selectors';

export default function ForecastScreen(): ReactElement {
  const forecast = useAppSelector(selectForecast);
  const notesByDay = useAppSelector(selectForecastNotes);
  const arePatternsLoaded = useLoadedPatterns();
  const [today] = forecast.days;

  return (
    <TabPage onRefresh={useHealthRefresh()}>
      <PageHeading overline="Next 7 days" title="Forecast" />
      {today ? (
        <>
          <PeakWindows forecast={forecast} currentDate={today.date} />
          <SectionHeading
            title="Day by day"
            accessory={
              <TextButton title="Find my best day" onPress={() => router.push('/best-day')} />
            }
          />
          {forecast.days.map((day, index) => (
            <ForecastDayCard
              key={day.date}
              day={day}
              isToday={day === today}
              isFirstOfPhase={day.position.phase !== forecast.days[index - 1]?.position.phase}
              notes={arePatternsLoaded ? notesByDay[index] : undefined}
            />
          ))}
          {today.score.confidence === 'low' && (
            <AppText variant="small" color="muted">
              Confidence is high when your cycle is predictable and a watch has recorded your heart
              rate variability on at least 7 recent days.
            </AppText>
          )}
        </>
      ) : (
        <NoEstimateCard />
      )}
    </TabPage>
  );
}
