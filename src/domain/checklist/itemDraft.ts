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

/** Figures to put in the fields at one tap. A blank limit is none. */
export interface ReadyChoice {
  unit: Unit;
  figures: Partial<Record<Figure, number | null>>;
  timing?: { stages: number; firstMinutes: string; minutes: string };
}

const commonLimit = (unit: Unit, low: number | null, high: number | null): ReadyChoice => ({
  unit,
  figures: { low, high },
});

export const COMMON_LIMITS: Record<Unit, ReadyChoice[]> = {
  C: [
    commonLimit('C', 0, 5),
    ...[8, -18].map((high) => commonLimit('C', null, high)),
    ...[63, 75].map((low) => commonLimit('C', low, null)),
  ],
  F: [
    ...[41, 0].map((high) => commonLimit('F', null, high)),
    ...[135, 145, 155, 165].map((low) => commonLimit('F', low, null)),
  ],
};

// The US Food Code states each figure in both units.
const twoStages = (unit: Unit, from: number, firstTo: number, high: number): ReadyChoice => ({
  unit,
  figures: { from, firstTo, high },
  timing: { stages: 2, firstMinutes: '120', minutes: '360' },
});
const oneStage = (unit: Unit, high: number, minutes: string): ReadyChoice => ({
  unit,
  figures: { from: null, high },
  timing: { stages: 1, firstMinutes: '', minutes },
});

/** By their number of stages, from one. */
export const COOLING_CHOICES: Record<Unit, ReadyChoice[]> = {
  C: [oneStage('C', 8, '90'), twoStages('C', 57, 21, 5)],
  F: [oneStage('F', 41, '240'), twoStages('F', 135, 70, 41)],
};

export const blankDraft = (unit: Unit, group = ''): ItemDraft => ({
  text: {
    label: '',
    low: '',
    high: '',
    group,
    ask: '',
    from: '',
    firstTo: '',
    firstMinutes: '',
    minutes: '',
  },
  unit,
  stages: 0,
  untyped: {},
});

export function withChoice(draft: ItemDraft, { unit, figures, timing }: ReadyChoice): ItemDraft {
  const { stages = draft.stages, ...minutes } = timing ?? {};
  const next = { ...draft, stages, text: { ...draft.text, ...minutes }, untyped: { ...draft.untyped } };
  for (const figure of FIGURES) {
    const degrees = figures[figure];
    if (degrees === undefined) continue;
    next.text[figure] = String(degrees ?? '');
    next.untyped[figure] = degrees === null ? undefined : { degrees, unit };
  }
  return next;
}

/** Times the item by a ready choice, or not at all. A high limit that it has already is never moved. */
export function withStages(draft: ItemDraft, stages: number): ItemDraft {
  const choice = COOLING_CHOICES[draft.unit][stages - 1];
  if (!choice || stages === draft.stages) return { ...draft, stages };
  const high = isBlank(draft.text.high) ? choice.figures.high : undefined;
  return withChoice(draft, { ...choice, figures: { ...choice.figures, high } });
}

export function draftOf(item: ChecklistItem): ItemDraft {
  const { label, unit, group, ask = '', cooling, ...limits } = writtenItem(item);
  const isOpen = (side: Side) => limits[side] === openEnd(side, unit);
  // With both blank, it could not be saved again.
  const shown = (side: Side) => (isOpen(side) && !(isOpen('low') && isOpen('high')) ? null : limits[side]);
  const stages = cooling?.stages ?? [];
  const first = stages.at(-2);
  const blank = blankDraft(unit, group);
  return withChoice(
    { ...blank, text: { ...blank.text, label, ask } },
    {
      unit,
      figures: { low: shown('low'), high: shown('high'), from: cooling?.from, firstTo: first?.to },
      timing: {
        stages: stages.length,
        firstMinutes: String(first?.minutes ?? ''),
        minutes: String(stages.at(-1)?.minutes ?? ''),
      },
    },
  );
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
  const checked = checkItem({
    ...text,
    unit,
    low: limit('low'),
    high: limit('high'),
    cooling: givenCooling(draft),
  });
  const others = items.filter((item) => item.id !== id);
  const { to, ...faults } = { ...checked.faults, ...checked.coolingFaults };
  faults.label ??= repeatFault(items, id, text.label);
  faults.high ??= to;
  if (isBlank(text.low) && isBlank(text.high)) faults.low = { code: 'noLimits' };
  faults.group ??= groupCountFault({ groups, items: [...others, { group: checked.item?.group }] });
  if (!checked.item || Object.values(faults).some(Boolean)) return { faults };
  return { row: withGroupsSpelledAlike([...others, { id, ...checked.item }], groups).at(-1), faults };
}
