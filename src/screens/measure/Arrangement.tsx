import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSelection, useUser } from '../../hooks/useMeasuring';
import { useLayout } from '../../theme/layout';
import { ItemBox } from './pickers/ItemBox';
import { UserBox } from './pickers/UserBox';
import { Digits, ReadoutLine } from './readout/Digits';
import { LinkNotice } from './readout/LinkNotice';
import { Readout } from './readout/Readout';
import { StoreButton } from './StoreButtons';

/** What one column needs, at the usual text size, to show all but the lists. */
const COLUMN_HEIGHT = 540;
/** With less than this, only Store stays below what scrolls. */
const LESSER_BUTTONS_HEIGHT = 400;
const SIDE_BY_SIDE_WIDTH = 560;

/** Goes back to its top for each new user or item, where the alert and the hint are. */
function Scroller({ gap, children }: { gap: string; children: ReactNode }) {
  const view = useRef<ScrollView>(null);
  const [subjectKey, userId] = [useSelection().subject?.key, useUser()?.id];
  useEffect(() => view.current?.scrollTo({ y: 0, animated: false }), [subjectKey, userId]);
  return (
    <ScrollView
      ref={view}
      className="flex-1"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`grow px-4 ${gap}`}
    >
      {children}
    </ScrollView>
  );
}

interface ArrangementProps {
  /** To do has tasks to show, so the readout gives up its room. */
  showsToDo: boolean;
  lesserButtons: ReactNode;
  /** The part that gives way, and scrolls. */
  children: ReactNode;
}

/** Keeps the digits, the item box and Store in view together, whatever the screen and the text size. */
export function Arrangement({ showsToDo, lesserButtons, children }: ArrangementProps) {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { short, cramped, textScale } = useLayout();
  const signedIn = !!useUser();
  const gap = short ? 'gap-1' : 'gap-2';
  const room = (height - top - bottom) / textScale;
  const oneColumn = !cramped && room >= (showsToDo ? LESSER_BUTTONS_HEIGHT : COLUMN_HEIGHT);
  const sideBySide = !oneColumn && width > height && width >= SIDE_BY_SIDE_WIDTH;
  const squeezed = !oneColumn && !sideBySide;
  const lesserScroll = room < LESSER_BUTTONS_HEIGHT && (squeezed || textScale > 1);

  const userAndReadout = showsToDo ? (
    <View className={cramped ? gap : 'flex-row items-center gap-2 pr-1'}>
      <View className={cramped ? '' : 'flex-1'}>
        <UserBox />
      </View>
      <ReadoutLine />
    </View>
  ) : (
    // Where only one of them is in view, the readout's alert comes first once a user is chosen.
    <View className={`${gap} ${squeezed && signedIn ? 'flex-col-reverse' : ''}`}>
      <UserBox />
      <Readout withoutDigits={squeezed} />
    </View>
  );

  const toDo = showsToDo && (
    <>
      <LinkNotice brief />
      {children}
    </>
  );

  // The item box keeps its place in the tree, so that turning the phone leaves its open list alone.
  return (
    <View className="flex-1 flex-row">
      {sideBySide && (
        <Scroller gap={gap}>
          {userAndReadout}
          {toDo}
        </Scroller>
      )}
      <View className={`flex-1 ${gap}`}>
        <View className={`px-4 ${gap}`}>
          {oneColumn && userAndReadout}
          {squeezed && !showsToDo && <Digits />}
          <ItemBox />
        </View>
        <Scroller gap={gap}>
          {squeezed && userAndReadout}
          {!sideBySide && toDo}
          {lesserScroll && lesserButtons}
          {!showsToDo && children}
        </Scroller>
        <View className="gap-2 px-4 pb-2">
          {!lesserScroll && lesserButtons}
          <StoreButton />
        </View>
      </View>
    </View>
  );
}
