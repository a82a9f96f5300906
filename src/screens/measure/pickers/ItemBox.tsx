import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { useShield } from '../../../components/layers/shield';
import { ProgressBar } from '../../../components/ProgressBar';
import { AppText } from '../../../components/AppText';
import { progressFor } from '../../../domain/day/agenda';
import { checkTitle } from '../../../domain/day/checks';
import { answeredCount, describeCount, describeTally, itemsLeft } from '../../../domain/day/progress';
import { counted } from '../../../domain/basics/text';
import { useProgressInHand, useScreenReaderOn, useSelection, useUser } from '../../../hooks/useMeasuring';
import { useDisplay } from '../../../hooks/useSettings';
import { useLayout } from '../../../theme/layout';
import { ItemDropdown } from './ItemDropdown';
import { OffersSheet } from './OffersSheet';
import { SpokenItemPicker } from './SpokenItemPicker';

const LONGEST_LARGE_TITLE = 24;

function useWording(): { caption: string; title: string; share?: number } {
  const { items, subject, agenda } = useSelection();
  const inHand = useProgressInHand();
  const display = useDisplay();

  if (subject?.caption) return { caption: subject.caption, title: subject.label };
  if (subject) {
    const { itemId = '', label: title } = subject;
    const progress = agenda && progressFor(agenda, itemId);
    const group = items.find(({ id }) => id === itemId)?.group;
    const list = progress?.items.map(({ item }) => item) ?? items.filter((item) => item.group === group);
    const place = `${list.findIndex(({ id }) => id === itemId) + 1} of ${list.length}`;
    if (progress?.kind !== 'check')
      return { caption: group ? `${group} · ${place}` : `Item ${place}`, title };
    const share = answeredCount(progress) / list.length;
    return { caption: `${checkTitle(progress, display)} · ${place}`, title, share };
  }

  const title = 'Choose an item';
  if (!inHand || answeredCount(inHand) === 0) return { caption: counted(items.length, 'item'), title };
  const name = inHand.kind === 'check' ? checkTitle(inHand, display) : inHand.groupName;
  const named = (words: string) => (name ? `${name} · ${words}` : words);
  return itemsLeft(inHand).length > 0
    ? { caption: named(`${describeCount(inHand)} measured`), title }
    : { caption: named(inHand.kind === 'check' ? 'Done' : 'Round finished'), title: describeTally(inHand) };
}

export function ItemBox() {
  const { subject, offers } = useSelection();
  const user = useUser();
  const { caption, title, share } = useWording();
  const { short, cramped } = useLayout();
  const Picker = useScreenReaderOn() ? SpokenItemPicker : ItemDropdown;
  // What lies below the box changes with its item.
  useShield(subject?.key);

  return (
    <>
      <Picker>
        <View
          className={`grow justify-center gap-1 rounded-row border bg-control px-4 ${short ? 'min-h-14 py-1' : 'min-h-[72px] py-2'} ${user && !subject ? 'border-action' : 'border-line'}`}
        >
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <AppText
                kind="caption"
                tone={subject?.caption ? 'caution' : 'muted'}
                numberOfLines={cramped ? 1 : undefined}
              >
                {caption}
              </AppText>
              {/* Two labels may differ only in their last word, so one is cut only where it would push Store away. */}
              <AppText
                kind={cramped || title.length > LONGEST_LARGE_TITLE ? 'title' : 'lead'}
                numberOfLines={cramped ? 2 : undefined}
                ellipsizeMode="middle"
              >
                {title}
              </AppText>
            </View>
            <Icon name="expand-more" size={24} />
          </View>
          {share !== undefined && (
            <View className="pb-1">
              <ProgressBar share={share} />
            </View>
          )}
        </View>
      </Picker>
      {offers && <OffersSheet offers={offers} />}
    </>
  );
}
