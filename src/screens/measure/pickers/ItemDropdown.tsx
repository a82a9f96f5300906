import { useRef, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Field } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { useFreeHeight } from '../../../components/layers/useFreeHeight';
import { useJustChanged } from '../../../components/useJustChanged';
import { Words } from '../../../components/Words';
import { COLORS, RADII } from '../../../theme/tokens';
import { ItemChoice, type Choice } from './ItemChoice';
import { nameModal } from './nameModal';
import { SharedScroller } from './SharedScroller';

interface ItemDropdownProps {
  choices: Choice[];
  chosenId: string | undefined;
  open: boolean;
  onChoose(id: string): void;
  onPicking(open: boolean): void;
  /** The face of the closed box. */
  children: ReactNode;
}

const ROWS_IN_VIEW = 16;
// Only a row that has been laid out can be scrolled to. Past this many, searching is quicker than waiting.
const FURTHEST_OPENING_ROW = 100;

const NO_MATCH = (
  <Words tone="muted" className="p-4 text-center">
    No item matches
  </Words>
);

export function ItemDropdown({ choices, chosenId, open, onChoose, onPicking, children }: ItemDropdownProps) {
  const { top, bottom } = useSafeAreaInsets();
  const { freeHeight } = useFreeHeight();
  const dropdown = useRef<IDropdownRef>(null);
  const scroller = useRef<ScrollView>(null);
  const opening = useJustChanged(open);
  const place = choices.findIndex(({ id }) => id === chosenId);
  const opensAtChosen = place < FURTHEST_OPENING_ROW;
  return (
    <Dropdown
      ref={dropdown}
      testID="item-picker"
      data={choices}
      value={chosenId ?? null}
      valueField="id"
      labelField="label"
      itemTestIDField="id"
      onChange={({ id }: Choice) => onChoose(id)}
      onFocus={() => onPicking(true)}
      onBlur={() => onPicking(false)}
      disable={choices.length === 0}
      search
      // Opens at the item in hand. Left on, it would jump back there each time that a long list grows.
      autoScroll={opening && opensAtChosen}
      // It would be reversed when it opens upward.
      inverted={false}
      mode="modal"
      backgroundColor={COLORS.scrim}
      activeColor={COLORS.raised}
      // Pinned to the top, so that the matches stay above the keyboard.
      containerStyle={{
        position: 'absolute',
        top: top + 8,
        maxHeight: freeHeight - bottom - 16,
        overflow: 'hidden',
        borderRadius: RADII.card,
        borderColor: COLORS.line,
        backgroundColor: COLORS.card,
      }}
      selectedTextProps={{ style: { display: 'none' } }}
      flatListProps={{
        ListEmptyComponent: NO_MATCH,
        accessibilityLabel: 'Items',
        role: 'group',
        renderScrollComponent: (props) => <SharedScroller {...props} handle={scroller} />,
        pointerEvents: opening ? 'none' : 'auto',
        initialNumToRender: (opensAtChosen ? place : 0) + ROWS_IN_VIEW,
      }}
      renderLeftIcon={() => (
        <View role="button" className="flex-1 flex-row">
          {children}
        </View>
      )}
      renderRightIcon={() => null}
      renderItem={(choice: Choice) => <ItemChoice {...choice} />}
      renderInputSearch={(onSearch) => (
        <View ref={nameModal} className="flex-row items-center gap-1 p-3 pr-1">
          <View className="flex-1">
            <Field
              hideLabel
              label="Search items"
              placeholder="Search items"
              autoCorrect={false}
              onChangeText={(text) => {
                onSearch(text);
                scroller.current?.scrollTo({ y: 0, animated: false });
              }}
            />
          </View>
          <IconButton icon="close" label="Close" onPress={() => dropdown.current?.close()} />
        </View>
      )}
    />
  );
}
