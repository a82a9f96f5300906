import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describeError } from '../language/errors';
import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface FaultScreenProps {
  kind: 'crashed' | 'notOpened';
  error: unknown;
  onRetry(): void;
}

export function FaultScreen({ kind, error, onRetry }: FaultScreenProps) {
  const { t } = useTranslation();
  return (
    <FaultFrame title={t(`errors.fault.${kind}`)} text={describeError(error, t)}>
      <Button label={t('common.tryAgain')} onPress={onRetry} />
      <AppText kind="small" tone="muted" className="text-center">
        {t('errors.fault.nothingLost')}
      </AppText>
    </FaultFrame>
  );
}

/** Stands in place of the whole app, so it needs no navigator and no service. */
export function FaultFrame(props: { title: string; text: string; children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      className="flex-1 bg-ground"
      contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}
    >
      <AppText role="heading" aria-level={1} kind="lead" className="p-4">
        HACCP Log
      </AppText>
      <EmptyState icon="error-outline" {...props} />
    </ScrollView>
  );
}

/** Catches a screen that throws, which would otherwise close the app and put its message in a native crash report. */
export class FaultBoundary extends Component<{ onFault(error: unknown): void; children: ReactNode }> {
  state: { fault: { error: unknown } | null } = { fault: null };

  static getDerivedStateFromError = (error: unknown) => ({ fault: { error } });

  componentDidCatch(error: unknown) {
    this.props.onFault(error);
  }

  render() {
    const { fault } = this.state;
    if (!fault) return this.props.children;
    return <FaultScreen kind="crashed" error={fault.error} onRetry={() => this.setState({ fault: null })} />;
  }
}
