import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button, ButtonRow } from '../../../components/Button';
import { useShield } from '../../../components/layers/shield';
import { NoteField } from '../../../components/NoteField';
import { Notice } from '../../../components/Notice';
import { StepSheet } from '../../../components/StepSheet';
import { answerProblem, noteProblem } from '../../../domain/readings/note';
import { useMeasuring, useSelection, type FlowAt } from '../../../hooks/useMeasuring';
import { useLayout } from '../../../theme/layout';
import { AnswerField, RecentAnswers } from './AskSheet';
import { DraftSummary } from './DraftSummary';

export function NoteSheet({ draft, recovered, askedAgain }: FlowAt<'note'>) {
  const { t } = useTranslation();
  const { capture } = useMeasuring();
  const notes = useSelection().profile?.notes ?? [];
  const failed = draft.result === 'F';
  const typed = draft.typed.trim() !== '';
  const longAnswer = !!answerProblem(draft.answer ?? '');
  // Most presets are corrective actions, which a pass seldom needs.
  const [folded, setFolded] = useState(!failed);
  const { short, cramped } = useLayout();
  const { width, height } = useWindowDimensions();
  // On its side, a phone needs its height for the presets.
  const oneLine = short && width > height;
  useShield(`${folded} ${askedAgain}`);

  return (
    <StepSheet
      firm
      title={failed ? t('measuring.note.corrective') : (draft.ask ?? t('measuring.note.question'))}
      onDismiss={capture.back}
      // The field and Skip note lie where Store was, so the tail of a double tap can never pick a preset.
      footer={
        <>
          {askedAgain && (
            <Notice
              look="caution"
              text={typed ? t('measuring.note.skipTyped') : t('measuring.note.corrective')}
              detail={
                cramped || oneLine
                  ? undefined
                  : t(typed ? 'measuring.note.typedIsLost' : 'measuring.note.whyCorrective')
              }
            />
          )}
          <View className={oneLine ? 'flex-row items-center gap-2' : 'gap-2'}>
            {!!draft.ask && (
              <View className={oneLine ? 'flex-1' : ''}>
                <AnswerField draft={draft} />
              </View>
            )}
            <View className={oneLine ? 'flex-1' : ''}>
              <NoteField text={draft.typed} onChange={capture.type} />
            </View>
            <View className={oneLine ? 'flex-1' : ''}>
              <ButtonRow>
                <Button
                  large
                  look={typed || failed ? 'outline' : 'main'}
                  label={askedAgain ? t('measuring.note.skipAnyway') : t('measuring.note.skip')}
                  disabled={longAnswer}
                  onPress={capture.skip}
                />
                {typed && (
                  <Button
                    large
                    label={t('measuring.note.save')}
                    disabled={longAnswer || !!noteProblem(draft.typed)}
                    onPress={capture.saveNote}
                  />
                )}
              </ButtonRow>
            </View>
          </View>
        </>
      }
    >
      <DraftSummary draft={draft} recovered={recovered} />
      {!failed && (
        <View className="flex-row flex-wrap justify-between gap-2">
          <Button look="outline" icon="undo" label={t('measuring.draft.cancel')} onPress={capture.cancel} />
          {folded && notes.length > 0 && (
            <Button
              look="outline"
              icon="expand-more"
              label={t('measuring.note.presets')}
              onPress={() => setFolded(false)}
            />
          )}
        </View>
      )}
      {!folded &&
        notes.map(({ id, text }) => (
          <Pressable
            key={id}
            role="button"
            aria-label={text}
            onPress={() => capture.saveNote(text)}
            className="min-h-14 justify-center rounded-row bg-control px-4 py-2 active:bg-line"
          >
            <AppText kind="title">{text}</AppText>
          </Pressable>
        ))}
      {!!draft.ask && <RecentAnswers />}
    </StepSheet>
  );
}
