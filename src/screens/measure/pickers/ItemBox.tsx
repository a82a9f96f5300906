import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/Progress';
import { StepSheet } from '../../../components/StepSheet';
import { TaskRow } from '../../../components/TaskRow';
import { useShield } from '../../../components/layers/shield';
import { fullLabel } from '../../../domain/basics/text';
import { checkFor } from '../../../domain/day/agenda';
import { isWaiting } from '../../../domain/day/checks';
import { answeredCount } from '../../../domain/day/progress';
import { groupKey } from '../../../domain/profile/profile';
import {
  useCurrentCheck,
  useMeasuring,
  useScreenReaderOn,
  useSelection,
  useSideStep,
  useUser,
  type Subject,
} from '../../../hooks/useMeasuring';
import { useDisplay } from '../../../hooks/useSettings';
import { checkTitle, describeCheck } from '../../../language/day';
import { describeFailing } from '../../../language/fails';
import { nameOf } from '../../../language/measuring';
import { useLayout } from '../../../theme/layout';
import { ItemDropdown } from './ItemDropdown';
import { SpokenItemPicker } from './SpokenItemPicker';

/** For an item that has batches cooling. The last offer is always a new batch. */
function OffersSheet({ offers }: { offers: Subject[] }) {
  const { selection } = useMeasuring();
  const display = useDisplay();
  const fresh = offers.at(-1);
  useSideStep();
  return (
    <StepSheet title={fresh?.label ?? ''} onDismiss={selection.dropOffers}>
      {offers.map((subject) => (
        <TaskRow
          key={subject.key}
          icon={subject === fresh ? 'add' : 'ac-unit'}
          title={subject.label}
          {...subject.offer?.(display)}
          onPress={() => selection.take(subject)}
        />
      ))}
    </StepSheet>
  );
}

const LONGEST_LARGE_TITLE = 24;

/** Where the cook is: "Item 2 of 5", "Fridges, 12:00 · 5 of 10". */
function useCaption(): { caption: string; share?: number } {
  const { items, subject, agenda } = useSelection();
  const ended = useCurrentCheck();
  const display = useDisplay();
  const { t } = display;
  const item = items.find(({ id }) => id === subject?.itemId);

  if (subject?.caption) return { caption: subject.caption(display) };
  if (!item && ended && !isWaiting(ended))
    return { caption: `${checkTitle(ended, display)} · ${describeCheck(ended, display)}` };
  if (!item) return { caption: t('measuring.item.count', { count: items.length }) };

  const check = agenda && checkFor(agenda, item.id);
  const list =
    check?.items.map((line) => line.item) ?? items.filter((one) => groupKey(one) === groupKey(item));
  const place = { place: list.findIndex(({ id }) => id === item.id) + 1, total: list.length };
  const name = check ? checkTitle(check, display) : item.group;
  return {
    caption: name ? t('measuring.item.placeIn', { list: name, ...place }) : t('measuring.item.place', place),
    share: check ? answeredCount(check) / list.length : undefined,
  };
}

/** Offers the selected item's newest recheck. To do lists them all. */
function RecheckChip() {
  const { t } = useTranslation();
  const { selection } = useMeasuring();
  const { subject, agenda } = useSelection();
  const fail = agenda?.rechecks.find(({ latest }) => latest.itemId === subject?.key);
  if (!fail) return null;
  return (
    <View className="flex-row px-3">
      <Chip
        outlined
        icon="replay"
        label={t('measuring.recheck.offer', { label: fullLabel(fail.first) })}
        onPress={() => void selection.start({ kind: 'recheck', failId: fail.id })}
      />
    </View>
  );
}

export function ItemBox() {
  const { subject, offers, agenda } = useSelection();
  const user = useUser();
  const display = useDisplay();
  const { t } = display;
  const { caption, share } = useCaption();
  const title = subject ? nameOf(subject, t) : t('measuring.item.choose');
  const failing = agenda?.failing.find(({ itemId }) => itemId === subject?.key);
  const { short, cramped } = useLayout();
  const Picker = useScreenReaderOn() ? SpokenItemPicker : ItemDropdown;
  // What lies below the box changes with its item.
  useShield(subject?.key);

  return (
    <View className={`rounded-row border bg-control ${user && !subject ? 'border-action' : 'border-line'}`}>
      <Picker>
        <View className={`grow justify-center gap-1 px-4 ${short ? 'min-h-14 py-1' : 'min-h-[72px] py-2'}`}>
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <AppText
                kind="caption"
                tone={subject?.caption ? 'caution' : 'muted'}
                numberOfLines={cramped || !subject ? 1 : undefined}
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
              {agenda && failing && (
                // The true red is too dark for this ground.
                <AppText kind="caption" tone="onAlarm" numberOfLines={cramped ? 1 : undefined}>
                  {describeFailing(failing, agenda.now, display)}
                </AppText>
              )}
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
      <RecheckChip />
      {offers && <OffersSheet offers={offers} />}
    </View>
  );
}
