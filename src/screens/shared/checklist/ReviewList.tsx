import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { AppText } from '../../../components/AppText';
import type { ChecklistItem } from '../../../domain/checklist/checklist';
import { whyUnlikely } from '../../../domain/checklist/unlikely';
import { describeItem } from '../../../language/checklist';
import { CheckLimitsNotice } from './LimitNotices';

export interface ReviewLine {
  title: string;
  detail: string;
  caution?: string;
  onPress?(): void;
}

export function itemLine(item: ChecklistItem, t: TFunction): ReviewLine {
  const why = whyUnlikely(item);
  return { title: item.label, detail: describeItem(item, t), caution: why && t(`checklist.unlikely.${why}`) };
}

const Line = ({ caution, ...row }: ReviewLine) => (
  <View testID="review-row" className="gap-1 pb-1">
    <ListRow {...row} />
    {!!caution && <Notice silent look="caution" text={caution} />}
  </View>
);

/** What stands above and below the lines of a review. */
export interface ReviewFrame {
  title: string;
  header: ReactNode;
  footer: ReactNode;
}

const SECTIONS = ['doubtful', 'lukewarm', 'leftOut', 'unused', 'headings', 'items', 'groups'] as const;

interface ReviewListProps extends ReviewFrame {
  sections: Partial<Record<(typeof SECTIONS)[number], ReviewLine[]>>;
  children?: ReactNode;
}

/** The one review that every kind of file, and pasted rows, lead to. */
export function ReviewList({ title, header, footer, sections, children }: ReviewListProps) {
  const { t } = useTranslation();
  const doubtful = Object.values(sections)
    .flat()
    .filter(({ caution }) => caution);
  const entries = SECTIONS.flatMap((section) => {
    const lines = section === 'doubtful' ? doubtful : sections[section]?.filter(({ caution }) => !caution);
    return lines?.length ? [t(`checklist.review.section.${section}`), ...lines] : [];
  });
  return (
    <Screen
      title={title}
      scroll={false}
      footer={
        <>
          <CheckLimitsNotice labels={doubtful.map((line) => line.title)} />
          {footer}
        </>
      }
    >
      <FlatList
        tabIndex={0}
        data={entries}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4 pb-4 pt-1"
        ListHeaderComponent={<View className="gap-3">{header}</View>}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <AppText role="heading" aria-level={2} kind="label" tone="muted" className="px-1 pb-2 pt-4">
              {item}
            </AppText>
          ) : (
            <Line {...item} />
          )
        }
      />
      {children}
    </Screen>
  );
}
