import { Pressable, View } from 'react-native';

import type { Result } from '../domain/basics/limits';
import { isolated, shortLabel } from '../domain/basics/text';
import { useLayout, type RowSize } from '../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ResultBadge } from './ResultBadge';

interface RecordRowProps {
  /** In full. Only a wide row shows more than its first twelve characters. */
  label: string;
  /** Another label starts with the same twelve, so the second line gives this one in full. */
  alike?: boolean;
  result: Result;
  user: string;
  date: string;
  time: string;
  /** "4.0 °C" */
  value: string;
  /** A word or two in small type under the value. */
  underValue?: string;
  /** The second line. */
  remarks: string[];
  icon?: IconName;
  /** Each reason to distrust the result. They mark the badge, and a wide row spells them out. */
  doubts: string[];
  spoken: string;
  onPress(): void;
  testID: string;
}

// Columns have a least width, which keeps badges, dates and values in line down the list.
const SIZES: Record<RowSize, { padding: number; gap: number; when: number; value: number }> = {
  stacked: { padding: 12, gap: 8, when: 0, value: 0 },
  narrow: { padding: 12, gap: 6, when: 0, value: 76 },
  small: { padding: 12, gap: 6, when: 42, value: 66 },
  regular: { padding: 12, gap: 8, when: 44, value: 78 },
  wide: { padding: 16, gap: 12, when: 88, value: 78 },
};
/** What "PM" or "p. m." adds to the time's column. */
const MERIDIEM_WIDTH = 24;

/** Something that was measured and judged: label, P or F, date, time and value, over one quiet line. */
export function RecordRow({ label, result, value, doubts, ...row }: RecordRowProps) {
  const { rowSize, textScale } = useLayout();
  const [stacked, wide] = [rowSize === 'stacked', rowSize === 'wide'];
  const narrow = stacked || rowSize === 'narrow';
  const small = stacked || rowSize === 'small';
  const failed = result === 'F';
  const [strong, quiet] = failed ? (['fail', 'fail'] as const) : (['ink', 'faint'] as const);
  const shown = wide ? label : shortLabel(label);
  const cut = shown !== label;
  const remarks = [...(cut && row.alike ? [label] : []), ...row.remarks].map(isolated).join(' · ');
  const warning = wide ? doubts.join(' · ') : '';
  const unitAt = value.lastIndexOf(' ');
  const { padding, gap, ...least } = SIZES[rowSize];
  const whenWidth = least.when + (/\p{L}/u.test(row.time) ? MERIDIEM_WIDTH : 0);
  const when = (
    <View
      className={wide || narrow ? 'flex-row flex-wrap gap-x-2' : ''}
      style={{ minWidth: whenWidth * textScale }}
    >
      <AppText kind="caption" tone={quiet}>
        {row.date}
      </AppText>
      <AppText kind="caption" tone={quiet}>
        {row.time}
      </AppText>
    </View>
  );

  return (
    <Pressable
      testID={row.testID}
      role="button"
      aria-label={row.spoken}
      onPress={() => row.onPress()}
      className={`min-h-14 justify-center gap-0.5 rounded-row py-2.5 active:opacity-70 ${failed ? 'bg-failGround' : 'bg-card'}`}
      style={{ paddingHorizontal: padding }}
    >
      <View className={stacked ? 'gap-1' : 'flex-row items-center'} style={{ columnGap: gap }}>
        <View className={stacked ? '' : 'flex-[2]'}>
          <AppText kind={small ? 'label' : 'title'} tone={strong}>
            {isolated(shown.trimEnd())}
            {cut && (
              <AppText kind="caption" tone="faint">
                …
              </AppText>
            )}
          </AppText>
          {narrow && when}
        </View>
        {wide && (
          <AppText kind="small" tone={quiet} numberOfLines={1} className="flex-1">
            {isolated(row.user)}
          </AppText>
        )}
        <View className="flex-row items-center" style={{ gap }}>
          <ResultBadge result={result} doubted={doubts.length > 0} />
          {!narrow && when}
          <View className="ml-auto items-end" style={{ minWidth: (least.value + gap) * textScale }}>
            <AppText kind={rowSize === 'small' ? 'title' : 'lead'} tone={strong}>
              {value.slice(0, unitAt)}
              <AppText kind="caption" tone={quiet}>
                {value.slice(unitAt)}
              </AppText>
            </AppText>
            {!!row.underValue && (
              <AppText kind="caption" tone={quiet} className="-mt-1">
                {row.underValue}
              </AppText>
            )}
          </View>
        </View>
      </View>
      {!!(remarks || warning) && (
        <View className="flex-row gap-1.5">
          {row.icon && <Icon name={row.icon} size={16 * textScale} tone="muted" />}
          <AppText kind="caption" tone="muted" numberOfLines={stacked ? 4 : 2} className="flex-1">
            {remarks}
            {!!(remarks && warning) && ' · '}
            <AppText kind="caption" tone="caution">
              {warning}
            </AppText>
          </AppText>
        </View>
      )}
    </Pressable>
  );
}
