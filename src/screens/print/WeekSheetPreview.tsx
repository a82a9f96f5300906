import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Pending } from '../../components/Pending';
import { RecordWarnings } from '../../components/RecordCard';
import { glanceAt } from '../../domain/day/days';
import { isBlank, weeksOf, type DaySpan } from '../../domain/export/week';
import { useWeek } from '../../hooks/useExports';
import { useDisplay } from '../../hooks/useSettings';
import { describeDay } from '../../language/day';
import { describeDates } from '../../language/filter';
import { describeSignOffs } from '../../reports/print/listings';
import { dayHeading } from '../../reports/weekSheet/gridTable';
import { weekTallies } from '../../reports/weekSheet/tally';
import { PreviewList } from './PreviewList';

interface WeekSheetPreviewProps {
  profileId: string;
  span: DaySpan;
  warnings: string[];
}

/** About a week's own height, so that the list asks only for the weeks near the screen. */
const UNREAD_HEIGHT = 480;

const WeekCard = memo(function WeekCard({ profileId, ...days }: DaySpan & { profileId: string }) {
  const week = useWeek(profileId, days);
  const display = useDisplay();
  const { data } = week;
  const blank = data && isBlank(data);
  return (
    <View className="pt-2">
      <View
        className="rounded-row border border-hairline px-4 py-3"
        style={!data && { minHeight: UNREAD_HEIGHT }}
      >
        <AppText role="heading" aria-level={2} kind="title">
          {describeDates(days, display)}
        </AppText>
        {data ? (
          <AppText kind="small" tone="muted" className="pb-2 pt-1">
            {blank ? display.t('export.print.blankWeek') : weekTallies(data.days, display).join('\n')}
          </AppText>
        ) : (
          <Pending query={week} />
        )}
        {!blank &&
          data?.days.map((day) => {
            const { failed, deletedFails, late, missed } = glanceAt(day);
            const amiss = failed + deletedFails.length + late + missed > 0;
            return (
              <View key={day.day} accessible className="border-t border-hairline py-2">
                <View className="flex-row flex-wrap justify-between gap-x-3">
                  <AppText kind="label">{dayHeading(day.day, display)}</AppText>
                  <AppText kind="small" tone={amiss ? 'caution' : 'ink'}>
                    {describeDay(day, display)}
                  </AppText>
                </View>
                <AppText kind="caption" tone="muted">
                  {describeSignOffs(day, display)}
                </AppText>
              </View>
            );
          })}
      </View>
    </View>
  );
});

/** A grid of 21 columns cannot be read on a phone, so this shows what each week will come to. */
export function WeekSheetPreview({ profileId, span, warnings }: WeekSheetPreviewProps) {
  const { t, firstWeekday } = useDisplay();
  return (
    <PreviewList
      data={weeksOf(span, firstWeekday)}
      keyExtractor={({ fromDay }) => String(fromDay)}
      renderItem={({ item }) => <WeekCard profileId={profileId} {...item} />}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={5}
      ListHeaderComponent={
        <View className="gap-1 px-1">
          <AppText kind="small" tone="muted">
            {t('export.print.weekHint')}
          </AppText>
          <RecordWarnings warnings={warnings} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="event-busy"
          title={t('export.print.noDays.title')}
          text={t('export.print.noDays.text')}
        />
      }
    />
  );
}
