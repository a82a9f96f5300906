import { Pressable, View } from 'react-native';

import { isolated, shortLabel } from '../domain/basics/text';
import type { Result } from '../domain/basics/limits';
import { useLayout } from '../theme/layout';
import { Icon, type IconName } from './Icon';
import { ResultBadge } from './ResultBadge';
import { AppText } from './AppText';

interface RowLine {
  text: string;
  icon?: IconName;
  caution?: boolean;
}

interface RecordRowProps {
  /** In full. The row shortens it. */
  label: string;
  result: Result;
  date: string;
  time: string;
  value: string;
  /** Stands beside the time. */
  mark?: IconName;
  /** Under the five parts. One with no text is left out. */
  lines: RowLine[];
  spoken: string;
  onPress(): void;
  testID: string;
}

// Fixed columns keep badges, dates and values in line down the list.
const WHEN_WIDTH = 76;
const VALUE_WIDTH = 68;

/** The layout of something that was measured and judged: label, P or F, date, time and value. */
export function RecordRow({ label, result, date, time, value, mark, lines, spoken, ...row }: RecordRowProps) {
  const { narrow, textScale } = useLayout();
  const failed = result === 'F';
  const [tone, softTone] = failed ? (['fail', 'fail'] as const) : (['ink', 'muted'] as const);
  const short = shortLabel(label);

  const when = (
    <View className={narrow ? 'flex-row flex-wrap gap-x-3' : ''} style={{ minWidth: WHEN_WIDTH * textScale }}>
      <AppText kind="caption" tone={softTone}>
        {date}
      </AppText>
      <View className="flex-row items-center gap-1">
        <AppText kind="caption" tone={softTone}>
          {time}
        </AppText>
        {mark && <Icon name={mark} size={16 * textScale} tone={softTone} />}
      </View>
    </View>
  );

  return (
    <Pressable
      testID={row.testID}
      role="button"
      aria-label={spoken}
      onPress={() => row.onPress()}
      className={`min-h-14 justify-center gap-1 rounded-row px-3 py-2 active:opacity-70 ${failed ? 'bg-failGround' : 'bg-card'}`}
    >
      <View className={`flex-row items-center justify-end gap-x-2 ${narrow ? 'flex-wrap' : ''}`}>
        <AppText kind="label" tone={tone} className={narrow ? 'max-w-full grow' : 'flex-1'}>
          {isolated(short.trimEnd())}
          {short !== label && (
            <AppText kind="label" tone="faint">
              …
            </AppText>
          )}
        </AppText>
        <View className="flex-row items-center gap-2">
          <ResultBadge result={result} />
          {!narrow && when}
          <AppText
            kind="title"
            tone={tone}
            className="text-right"
            style={{ minWidth: VALUE_WIDTH * textScale }}
          >
            {value}
          </AppText>
        </View>
      </View>
      {narrow && when}
      {lines.map(
        ({ text, icon, caution }, n) =>
          text !== '' && (
            <View key={n} className="flex-row items-center gap-1.5">
              {icon && <Icon name={icon} size={20 * textScale} tone={caution ? 'caution' : 'ink'} />}
              <AppText
                kind="caption"
                tone={caution ? 'caution' : 'muted'}
                numberOfLines={3}
                className="flex-1"
              >
                {text}
              </AppText>
            </View>
          ),
      )}
    </Pressable>
  );
}
