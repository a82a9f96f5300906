import { useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { StepSheet } from '../../../components/StepSheet';
import { Words } from '../../../components/Words';
import { describeLimits, resultWord } from '../../../domain/limits';
import { describeTally } from '../../../domain/round';
import { counted } from '../../../domain/text';
import { useScreenReaderOn, useSelection } from '../../../hooks/useMeasuring';
import { useTodaysResults } from '../../../hooks/useReadings';
import { useServices } from '../../../hooks/useServices';
import { useDisplay } from '../../../hooks/useSettings';
import { useLayout } from '../../../theme/layout';
import type { Choice } from './ItemChoice';
import { ItemDropdown } from './ItemDropdown';

const LONGEST_LARGE_TITLE = 24;

function useChoices(profileId: string): Choice[] {
  const { items } = useSelection();
  const { unit } = useDisplay();
  const { data: results } = useTodaysResults(profileId);
  return useMemo(
    () =>
      items.map((item) => ({
        id: item.id,
        label: item.label,
        limits: describeLimits(item, unit),
        today: results?.get(item.id),
      })),
    [items, results, unit],
  );
}

function useWording() {
  const { items, item, round } = useSelection();
  if (item) {
    const place = `${items.indexOf(item) + 1} of ${items.length}`;
    return { caption: `${round.resume ? 'Recheck of item' : 'Item'} ${place}`, title: item.label };
  }
  return round.finished
    ? { caption: 'Round finished', title: describeTally(round, items) }
    : { caption: counted(items.length, 'item'), title: 'Choose an item' };
}

export function ItemBox({ profileId, onPicking }: { profileId: string; onPicking(open: boolean): void }) {
  const { selection } = useServices().measuring;
  const { item, user, round } = useSelection();
  const choices = useChoices(profileId);
  const { caption, title } = useWording();
  const { short } = useLayout();
  const screenReaderOn = useScreenReaderOn();
  const [listOpen, setListOpen] = useState(false);

  function toggle(opening: boolean) {
    setListOpen(opening);
    onPicking(opening);
  }

  const face = (
    <View
      className={`flex-1 flex-row items-center gap-3 rounded-row border bg-control px-4 ${short ? 'min-h-14 py-1' : 'min-h-[72px] py-2'} ${user && !item ? 'border-action' : 'border-line'}`}
    >
      <View className="flex-1">
        <Words kind="caption" tone={item && round.resume ? 'caution' : 'muted'}>
          {caption}
        </Words>
        {/* Never cut short: two labels may differ only in their last word. */}
        <Words kind={title.length > LONGEST_LARGE_TITLE ? 'title' : 'lead'}>{title}</Words>
      </View>
      <Icon name="expand-more" size={24} />
    </View>
  );

  if (!screenReaderOn) {
    return (
      <ItemDropdown
        choices={choices}
        chosenId={item?.id}
        open={listOpen}
        onChoose={selection.chooseItem}
        onPicking={toggle}
      >
        {face}
      </ItemDropdown>
    );
  }

  // The dropdown's wrappers can hide its rows from a screen reader, which gets a plain list instead.
  return (
    <>
      <Pressable
        testID="item-picker"
        role="button"
        aria-label={`${caption}, ${title}`}
        onPress={() => toggle(true)}
        className="flex-row"
      >
        {face}
      </Pressable>
      {listOpen && (
        <StepSheet title="Choose an item" onDismiss={() => toggle(false)}>
          {choices.map((choice) => (
            <ListRow
              key={choice.id}
              title={choice.label}
              detail={choice.today ? `${choice.limits}, today: ${resultWord(choice.today)}` : choice.limits}
              onPress={() => {
                selection.chooseItem(choice.id);
                toggle(false);
              }}
            />
          ))}
        </StepSheet>
      )}
    </>
  );
}
