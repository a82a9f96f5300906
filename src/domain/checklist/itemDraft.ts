// An item while it stands in the editor's fields.
import { toGrid, toTypedDegrees, type Unit } from '../basics/temperature';
import { isBlank, type ChecklistItem, type Side } from './checklist';
import type { CoolingFaults, GivenCooling } from './cooling';
import { repeatFault, type ItemFormRow, type ProfileForm } from './form';
import { groupCountFault, withGroupsSpelledAlike } from './group';
import { checkItem, openEnd, writtenItem, type ItemFaults } from './item';

const FIGURES = ['low', 'high', 'from', 'firstTo'] as const;
type Figure = (typeof FIGURES)[number];
export type DraftField = Figure | 'label' | 'group' | 'ask' | 'firstMinutes' | 'minutes';
type DraftFaults = ItemFaults & CoolingFaults;

export interface ItemDraft {
  text: Record<DraftField, string>;
  unit: Unit;
  /** 0 for an item that is not timed. */
  stages: number;
  /** The figures that were not typed here, as they came. Only these follow a change of unit. */
  untyped: Partial<Record<Figure, { degrees: number; unit: Unit }>>;
}

/** Limits to fill in at one tap. A blank side has none. */
export const COMMON_LIMITS = {
  C: [
    { low: '0', high: '5' },
    ...['8', '-18'].map((high) => ({ low: '', high })),
    ...['63', '75'].map((low) => ({ low, high: '' })),
  ],
  F: [
    ...['41', '0'].map((high) => ({ low: '', high })),
    ...['135', '145', '155', '165'].map((low) => ({ low, high: '' })),
  ],
};

const NO_COOLING = { from: '', firstTo: '', firstMinutes: '', minutes: '' };

/** What one stage and two stages start with. The US Food Code states its two stages in both units. */
const USUAL_COOLING = {
  C: [
    { from: '', firstTo: '', firstMinutes: '', high: '8', minutes: '90' },
    { from: '57', firstTo: '21', firstMinutes: '120', high: '5', minutes: '360' },
  ],
  F: [
    { from: '', firstTo: '', firstMinutes: '', high: '41', minutes: '240' },
    { from: '135', firstTo: '70', firstMinutes: '120', high: '41', minutes: '360' },
  ],
};

export const blankDraft = (unit: Unit, group = ''): ItemDraft => ({
  text: { label: '', low: '', high: '', group, ask: '', ...NO_COOLING },
  unit,
  stages: 0,
  untyped: {},
});

/** Fills fields for the user. The figures are in the draft's unit. */
export function filledIn(draft: ItemDraft, text: Partial<ItemDraft['text']>): ItemDraft {
  const untyped = { ...draft.untyped };
  for (const figure of FIGURES)
    if (figure in text)
      untyped[figure] = text[figure] ? { degrees: Number(text[figure]), unit: draft.unit } : undefined;
  return { ...draft, text: { ...draft.text, ...text }, untyped };
}

/** Times the item by the usual rule, or not at all. A high limit that it has already is never moved. */
export function withStages(draft: ItemDraft, stages: number): ItemDraft {
  const usual = USUAL_COOLING[draft.unit][stages - 1];
  if (!usual || stages === draft.stages) return { ...draft, stages };
  const { high: _, ...timing } = usual;
  return filledIn({ ...draft, stages }, isBlank(draft.text.high) ? usual : timing);
}

export function draftOf(item: ChecklistItem): ItemDraft {
  const { label, unit, group, ask = '', cooling, ...limits } = writtenItem(item);
  const isOpen = (side: Side) => limits[side] === openEnd(side, unit);
  // An open side is shown blank, unless both are: two blanks could not be saved again.
  const shown = (side: Side) => (isOpen(side) && !(isOpen('low') && isOpen('high')) ? '' : limits[side]);
  const stages = cooling?.stages ?? [];
  const text = {
    label,
    ask,
    low: String(shown('low')),
    high: String(shown('high')),
    from: String(cooling?.from ?? ''),
    firstTo: String(stages.at(-2)?.to ?? ''),
    firstMinutes: String(stages.at(-2)?.minutes ?? ''),
    minutes: String(stages.at(-1)?.minutes ?? ''),
  };
  return filledIn({ ...blankDraft(unit, group), stages: stages.length }, text);
}

export const withTyped = (draft: ItemDraft, field: DraftField, text: string): ItemDraft => ({
  ...draft,
  text: { ...draft.text, [field]: text },
  untyped: { ...draft.untyped, [field]: undefined },
});

/** Someone who types 41 and then notices °C means 41 °F, so only the figures that were not typed are converted. */
export function inUnit(draft: ItemDraft, unit: Unit): ItemDraft {
  const text = { ...draft.text };
  for (const figure of FIGURES) {
    const came = draft.untyped[figure];
    if (came) text[figure] = String(toTypedDegrees(toGrid(came.degrees, came.unit), unit));
  }
  return { ...draft, text, unit };
}

/** Each figure that a change of unit has converted, as it came. */
export const conversionsIn = (draft: ItemDraft) =>
  FIGURES.flatMap((figure) => {
    const came = draft.untyped[figure];
    const inUse = draft.stages >= { low: 0, high: 0, from: 1, firstTo: 2 }[figure];
    return came && inUse && came.unit !== draft.unit ? [{ figure, ...came }] : [];
  });

/** For figures that were right all along, under the wrong unit. */
export const withFiguresKept = (draft: ItemDraft) =>
  conversionsIn(draft).reduce((kept, { figure, degrees }) => withTyped(kept, figure, String(degrees)), draft);

function givenCooling({ text, stages }: ItemDraft): GivenCooling | undefined {
  const both = [{ to: text.firstTo, minutes: text.firstMinutes }, { minutes: text.minutes }];
  return stages > 0 ? { from: text.from, stages: both.slice(-stages) } : undefined;
}

/** The form's row that the draft would make under this id, or the draft's faults. */
export function checkDraft(
  { items, groups }: Pick<ProfileForm, 'items' | 'groups'>,
  id: string,
  draft: ItemDraft,
): { row?: ItemFormRow; faults: DraftFaults } {
  const { text, unit } = draft;
  const limit = (side: Side) => (isBlank(text[side]) ? openEnd(side, unit) : text[side]);
  const cooling = givenCooling(draft);
  const checked = checkItem({ ...text, unit, low: limit('low'), high: limit('high'), cooling });
  const others = items.filter((item) => item.id !== id);
  const { to, ...faults } = { ...checked.faults, ...checked.coolingFaults };
  faults.label ??= repeatFault(items, id, text.label);
  faults.high ??= to;
  if (isBlank(text.low) && isBlank(text.high)) faults.low = { code: 'noLimits' };
  faults.group ??= groupCountFault({ groups, items: [...others, { group: checked.item?.group }] });
  if (!checked.item || Object.values(faults).some(Boolean)) return { faults };
  return { row: withGroupsSpelledAlike([...others, { id, ...checked.item }], groups).at(-1), faults };
}
