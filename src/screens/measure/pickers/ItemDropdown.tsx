import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Field } from '../../../components/Field';
import { useFreeHeight } from '../../../components/layers/useFreeHeight';
import { Words } from '../../../components/Words';
import { COLORS, RADII } from '../../../theme/tokens';
import { ItemChoice, type Choice } from './ItemChoice';
import { nameModal } from './nameModal';

interface ItemDropdownProps {
  choices: Choice[];
  chosenId: string | undefined;

  onChoose(id: string): void;
  onPicking(open: boolean): void;
  /** The face of the closed box. */
  children: ReactNode;
}

const NO_MATCH = (
  <Words tone="muted" className="p-4 text-center">
    No item matches
  </Words>
);

export function ItemDropdown({ choices, chosenId, onChoose, onPicking, children }: ItemDropdownProps) {
  const { top, bottom } = useSafeAreaInsets();
  const { freeHeight } = useFreeHeight();
  return (
    <Dropdown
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
      // Both misbehave on a long list: it would jump back as it grows, and be reversed when it opens upward.
      autoScroll={false}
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
        initialNumToRender: 16,
      }}
      renderLeftIcon={() => (
        <View role="button" className="flex-1 flex-row">
          {children}
        </View>
      )}
      renderRightIcon={() => null}
      renderItem={(choice: Choice) => <ItemChoice {...choice} />}
      renderInputSearch={(onSearch) => (
        <View ref={nameModal} className="p-3">
          <Field
            hideLabel
            label="Search items"
            placeholder="Search items"
            autoCorrect={false}
            onChangeText={onSearch}
          />
        </View>
      )}
    />
  );
}
