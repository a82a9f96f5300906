import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../theme/layout';
import { Digits } from './readout/Digits';

/** What one column needs, at the usual text size, to show all but the lists. */
const COLUMN_HEIGHT = 540;
const SIDE_BY_SIDE_WIDTH = 560;

interface ArrangementProps {
  user: ReactNode;
  readout(withoutDigits: boolean): ReactNode;
  item: ReactNode;
  /** The part that gives way and scrolls. */
  rest: ReactNode;
  buttons: ReactNode;
}

function Scroller({ gap, children }: { gap: string; children: ReactNode }) {
  return (
    <ScrollView
      className="flex-1"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`grow px-4 ${gap}`}
    >
      {children}
    </ScrollView>
  );
}

/** Keeps the digits, the item box and Store in view together, whatever the screen and the text size. */
export function Arrangement({ user, readout, item, rest, buttons }: ArrangementProps) {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { short, cramped, textScale } = useLayout();
  const gap = short ? 'gap-1' : 'gap-2';
  const oneColumn = !cramped && (height - top - bottom) / textScale >= COLUMN_HEIGHT;
  const sideBySide = !oneColumn && width > height && width >= SIDE_BY_SIDE_WIDTH;

  // The item box keeps its place in the tree, so that turning the phone leaves its open list alone.
  return (
    <View className="flex-1 flex-row">
      {sideBySide && (
        <Scroller gap={gap}>
          {user}
          {readout(false)}
        </Scroller>
      )}
      <View className={`flex-1 ${gap}`}>
        <View className={`px-4 ${gap}`}>
          {oneColumn && user}
          {oneColumn ? readout(false) : !sideBySide && <Digits />}
          {item}
        </View>
        <Scroller gap={gap}>
          {!oneColumn && !sideBySide && (
            <>
              {user}
              {readout(true)}
            </>
          )}
          {rest}
        </Scroller>
        {buttons}
      </View>
    </View>
  );
}
