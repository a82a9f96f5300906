import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../theme/layout';
import { WIDTHS } from '../theme/tokens';
import { IconButton } from './IconButton';
import { AppText } from './AppText';
import { Scroller } from './Scroller';

interface ScreenProps {
  title: string;
  /** A title wraps to two lines, unless the screen has no room for that. */
  titleLines?: number;
  subtitle?: string;
  /** The first screen has no way back. */
  home?: boolean;
  actions?: ReactNode;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  /** Turn it off when the content is a list that scrolls itself. */
  scroll?: boolean;
  maxWidth?: number;
  children?: ReactNode;
}

export function Screen({
  title,
  titleLines = 2,
  subtitle,
  home,
  actions,
  footer,
  scroll = true,
  maxWidth = WIDTHS.form,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { cramped } = useLayout();
  const titleKind = home ? 'headline' : subtitle || cramped ? 'title' : 'lead';
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} className="flex-1 bg-ground">
      <View
        className="flex-1"
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <View className="w-full flex-1 self-center" style={{ maxWidth }}>
          <View className={`min-h-14 flex-row items-center gap-1 pr-4 ${home ? 'pl-4' : 'pl-1'}`}>
            {!home && <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />}
            <View className="flex-1 py-1">
              <AppText role="heading" aria-level={1} kind={titleKind} numberOfLines={titleLines}>
                {title}
              </AppText>
              {!!subtitle && (
                <AppText kind="caption" tone="muted" numberOfLines={1}>
                  {subtitle}
                </AppText>
              )}
            </View>
            {actions}
          </View>
          {scroll ? (
            <Scroller className="grow gap-4 px-4 pb-4 pt-1">{children}</Scroller>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer && <View className="gap-2 px-4 py-2">{footer}</View>}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
