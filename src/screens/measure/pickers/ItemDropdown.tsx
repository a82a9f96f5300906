import {
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View, type ScrollViewProps } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { Field } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { useShield, useShieldUp } from '../../../components/layers/shield';
import { useFreeHeight } from '../../../components/layers/useFreeHeight';
import { searchKey } from '../../../domain/basics/text';
import { useMeasuring, useSelection, useSideStep } from '../../../hooks/useMeasuring';
import { useLayout } from '../../../theme/layout';
import { COLORS, RADII } from '../../../theme/tokens';
import { ChoiceCell, ItemChoice, itemPicker, layOutChoices, rowToOpenAt, type Choice } from './ItemChoice';

interface SharedScrollerProps extends ScrollViewProps {
  /** The list's own. */
  ref?: Ref<ScrollView>;
  handle: RefObject<ScrollView | null>;
}

/** The dropdown keeps its list's ref to itself. As that list's scroll view, this gives out a second one. */
function SharedScroller({ ref, handle, ...props }: SharedScrollerProps) {
  useImperativeHandle(ref, () => handle.current!, [handle]);
  return <ScrollView ref={handle} {...props} />;
}

/** The dropdown gives no way to name its modal, which a browser's screen reader would call just "dialog". */
function nameModal(inside: unknown, name: string) {
  if (Platform.OS === 'web')
    (inside as HTMLElement | null)?.closest('[aria-modal]')?.setAttribute('aria-label', name);
}

const ROWS_IN_VIEW = 16;
const SEARCH_HEIGHT = 72;
const PADDING = 40;
const LAST_VALUE_WIDTH = 64;

/** The list of items. Its children are the face of the closed box. */
export function ItemDropdown({ children }: { children: ReactElement }) {
  const { t } = useTranslation();
  const { selection } = useMeasuring();
  const { items, subject } = useSelection();
  const { top, bottom } = useSafeAreaInsets();
  const { freeHeight } = useFreeHeight();
  const { textScale } = useLayout();
  const dropdown = useRef<IDropdownRef>(null);
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(320);
  /** Null while the list is closed. */
  const [search, setSearch] = useState<string | null>(null);
  const [openingRow, setOpeningRow] = useState(0);
  const open = search !== null;
  useSideStep(open);
  useShield(open);
  useImperativeHandle(itemPicker, () => ({ open: () => dropdown.current?.open() }));
  const shielded = useShieldUp();

  const choices = useMemo(() => {
    const wanted = searchKey(search ?? '');
    const matches = items.filter(({ label, group = '' }) =>
      [label, group].some((name) => searchKey(name).includes(wanted)),
    );
    const labelWidth = Math.max(width / 3, width - PADDING - LAST_VALUE_WIDTH * textScale);
    return layOutChoices(matches, labelWidth, textScale, t('measuring.item.others'));
  }, [items, search, width, textScale, t]);
  const maxHeight = freeHeight - bottom - 16;

  function onOpen() {
    setSearch('');
    setOpeningRow(rowToOpenAt(choices, subject?.itemId, maxHeight - SEARCH_HEIGHT));
  }

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Dropdown
        ref={dropdown}
        testID="item-picker"
        data={choices}
        value={subject?.itemId ?? null}
        valueField="id"
        labelField="id"
        itemAccessibilityLabelField="item.label"
        onChange={({ id }: Choice) => selection.chooseItem(id)}
        onFocus={onOpen}
        onBlur={() => setSearch(null)}
        disable={items.length === 0}
        search
        // Its own scrolling would jump back to the chosen item each time that the list draws more rows.
        autoScroll={false}
        inverted={false}
        mode="modal"
        backgroundColor={COLORS.scrim}
        activeColor={COLORS.raised}
        // Pinned to the top, so that the matches stay above the keyboard.
        containerStyle={{
          position: 'absolute',
          top: top + 8,
          maxHeight,
          overflow: 'hidden',
          borderRadius: RADII.card,
          borderColor: COLORS.line,
          backgroundColor: COLORS.card,
        }}
        selectedTextProps={{ style: { display: 'none' } }}
        flatListProps={{
          ListEmptyComponent: (
            <AppText tone="muted" className="p-4 text-center">
              {t('measuring.item.noMatch')}
            </AppText>
          ),
          CellRendererComponent: ChoiceCell,
          accessibilityLabel: t('measuring.item.list'),
          role: 'group',
          renderScrollComponent: (props) => <SharedScroller {...props} handle={scroller} />,
          // Its modal lies above the app's shield.
          pointerEvents: shielded ? 'none' : 'auto',
          initialNumToRender: ROWS_IN_VIEW,
          initialScrollIndex: openingRow,
          // Left set, it keeps a browser from drawing the rows at the very top.
          onScroll: () => setOpeningRow(0),
          getItemLayout: (rows: ArrayLike<Choice> | null | undefined, index) => {
            const { offset, headingHeight, rowHeight } = rows![index]!;
            return { index, offset, length: headingHeight + rowHeight };
          },
        }}
        renderLeftIcon={() => (
          <View accessible role="button" className="flex-1">
            {children}
          </View>
        )}
        renderRightIcon={() => null}
        renderItem={(choice: Choice) => <ItemChoice choice={choice} />}
        renderInputSearch={() => (
          <View
            ref={(inside) => nameModal(inside, t('measuring.item.choose'))}
            className="flex-row items-center gap-1 p-3 pr-1"
          >
            <View className="flex-1">
              <Field
                hideLabel
                label={t('measuring.item.search')}
                placeholder={t('measuring.item.search')}
                autoCorrect={false}
                onChangeText={(text) => {
                  setSearch(text);
                  scroller.current?.scrollTo({ y: 0, animated: false });
                }}
              />
            </View>
            {subject && (
              <IconButton
                icon="checklist"
                label={t('measuring.toDo.show')}
                onPress={() => {
                  selection.clear();
                  dropdown.current?.close();
                }}
              />
            )}
            <IconButton
              icon="close"
              label={t('measuring.item.close')}
              onPress={() => dropdown.current?.close()}
            />
          </View>
        )}
      />
    </View>
  );
}
