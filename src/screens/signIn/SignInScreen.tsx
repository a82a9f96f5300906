import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { Button } from '../../components/Button';
import { ConfirmDialog, DiscardDialog } from '../../components/ConfirmDialog';
import { Field } from '../../components/Field';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { AppText } from '../../components/AppText';
import { ErrorNotice } from '../../components/Notice';
import { sameAccount, signInForm, signInProblem, type SignInDetails } from '../../domain/backup/signIn';
import { useBackupStatus } from '../../hooks/useBackup';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServices } from '../../hooks/useServices';
import { describeProblem } from '../../language/errors';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { backup } = useServices();
  const { account } = useBackupStatus();
  const [preset] = useState({ server: backup.presetServer, email: '', password: '', ...account });
  const [typed, setTyped] = useState(preset);
  const [submitted, setSubmitted] = useState<typeof typed>();
  const [otherAccount, setOtherAccount] = useState<SignInDetails | null>(null);

  // Whoever leaves during a slow sign-in stays signed out.
  const leaving = useRef<AbortController>(null);
  useEffect(() => () => leaving.current?.abort(), []);

  const form = signInForm.safeParse(typed);

  const signIn = useMutation({
    mutationFn: (details: SignInDetails) =>
      backup.signIn(details, (leaving.current = new AbortController()).signal),
    onMutate: () => setOtherAccount(null),
  });
  const signedIn = signIn.isSuccess;

  const guard = useLeaveGuard(!signedIn && !shallow(typed, preset));
  // Only once the guard is down.
  useEffect(() => {
    if (signedIn && navigation.isFocused()) navigation.goBack();
  }, [signedIn, navigation]);

  function submit() {
    setSubmitted(typed);
    if (!form.data || signIn.isPending) return;
    if (account && !sameAccount(account, form.data)) setOtherAccount(form.data);
    else signIn.mutate(form.data);
  }

  const field = (name: keyof SignInDetails) => ({
    value: typed[name],
    error: describeProblem(submitted && signInProblem(name, typed[name]), t),
    onChangeText: (text: string) => setTyped((before) => ({ ...before, [name]: text })),
    onSubmitEditing: submit,
    autoCapitalize: 'none' as const,
    autoCorrect: false,
  });

  return (
    <Screen
      title={t('backup.title')}
      footer={
        <>
          {signIn.error && submitted === typed && (
            <ErrorNotice text={t('backup.signIn.failed')} error={signIn.error} />
          )}
          <Button label={t('backup.signIn.button')} busy={signIn.isPending} onPress={submit} />
        </>
      }
    >
      <Field
        label={t('backup.signIn.server')}
        placeholder={t('backup.signIn.serverExample')}
        inputMode="url"
        {...field('server')}
      />
      <Field label={t('backup.signIn.email')} inputMode="email" autoComplete="username" {...field('email')} />
      <Field
        label={t('backup.signIn.password')}
        secureTextEntry
        autoComplete="current-password"
        {...field('password')}
      />
      <AppText kind="small" className="px-1" tone="muted">
        {t('backup.signIn.help')}
      </AppText>
      {account && otherAccount && (
        <ConfirmDialog
          title={t('backup.otherAccount.title')}
          confirmLabel={t('backup.otherAccount.confirm')}
          onConfirm={() => signIn.mutate(otherAccount)}
          onCancel={() => setOtherAccount(null)}
        >
          <AppText tone="muted">{t('backup.otherAccount.to')}</AppText>
          <ListRow title={otherAccount.email} detail={otherAccount.server} />
          <AppText tone="muted">{t('backup.otherAccount.before')}</AppText>
          <ListRow title={account.email} detail={account.server} />
        </ConfirmDialog>
      )}
      {guard.asking && <DiscardDialog onDiscard={guard.leave} onKeep={guard.stay} />}
    </Screen>
  );
}
