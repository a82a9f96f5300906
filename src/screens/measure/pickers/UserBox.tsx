import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { StepSheet } from '../../../components/StepSheet';
import { AppText } from '../../../components/AppText';
import { ErrorNotice } from '../../../components/Notice';
import { IconButton } from '../../../components/IconButton';
import { LanguageSheet } from '../../../components/LanguageSheet';
import type { User } from '../../../domain/profile/profile';
import { useSelection, useSideStep, useUser } from '../../../hooks/useMeasuring';
import { useServices } from '../../../hooks/useServices';
import { useLanguageOfName } from '../../../hooks/useSettings';
import { nameLanguage, type Language } from '../../../language';
import { useLayout } from '../../../theme/layout';

/** `onClose` is given the user, unless the cook went back. */
export function UserSheet({ onClose }: { onClose(chosen?: User): void }) {
  const { t } = useTranslation();
  const { measuring, language } = useServices();
  const { users } = useSelection();
  const current = useUser();
  const languageOf = useLanguageOfName();
  const [asked, setAsked] = useState<User>();
  const choose = useMutation({
    mutationFn: ([{ name }, choice]: [User, Language | null]) => language.chooseFor(name, choice),
  });
  useSideStep();
  if (asked) {
    return (
      <LanguageSheet
        title={t('settings.language.forName', { name: asked.name })}
        usual={t('settings.language.ofSettings')}
        chosen={languageOf(asked.name)}
        onChoose={(choice) => {
          choose.mutate([asked, choice]);
          setAsked(undefined);
        }}
        onDismiss={() => setAsked(undefined)}
      />
    );
  }
  return (
    <StepSheet title={t('measuring.user.question')} onDismiss={() => onClose()}>
      <ErrorNotice error={choose.error} />
      {users.map((user) => {
        const own = languageOf(user.name);
        return (
          <ListRow
            key={user.id}
            title={user.name}
            detail={own ? nameLanguage(own) : undefined}
            icon={user.id === current?.id ? 'check' : 'person-outline'}
            onPress={() => {
              measuring.chooseUser(user);
              onClose(user);
            }}
            trailing={
              <IconButton
                icon="translate"
                label={t('settings.language.forName', { name: user.name })}
                onPress={() => setAsked(user)}
              />
            }
          />
        );
      })}
    </StepSheet>
  );
}

export function UserBox() {
  const { t } = useTranslation();
  const { users } = useSelection();
  const user = useUser();
  const [open, setOpen] = useState(false);
  // On a narrow phone the name needs the icon's room.
  const roomy = useLayout().rowSize !== 'narrow';
  return (
    <>
      <Pressable
        testID="user-picker"
        role="button"
        aria-label={user ? t('measuring.user.chosen', { name: user.name }) : t('measuring.user.choose')}
        disabled={users.length === 0}
        onPress={() => setOpen(true)}
        className={`min-h-12 flex-row items-center gap-3 rounded-field border bg-control px-4 active:bg-raised ${user ? 'border-control' : 'border-action'}`}
      >
        {roomy && <Icon name="person-outline" size={24} />}
        <AppText kind="title" numberOfLines={1} className="flex-1">
          {user?.name ?? t('measuring.user.choose')}
        </AppText>
        <Icon name="expand-more" size={24} />
      </Pressable>
      {open && <UserSheet onClose={() => setOpen(false)} />}
    </>
  );
}
