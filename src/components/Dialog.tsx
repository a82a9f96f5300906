import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WIDTHS } from '../theme/tokens';
import { Layer, type LayerProps } from './layers/Layer';
import { useFreeHeight } from './layers/useFreeHeight';
import { AppText } from './AppText';
import { Scroller } from './Scroller';

interface DialogProps extends LayerProps {
  text?: string;
  /** The buttons. */
  footer: ReactNode;
  /** Shrinks the title to a caption, so that the content can lead. */
  quietTitle?: boolean;
  failing?: boolean;
}

/** A question or a result. It is open for as long as it is rendered. */
export function Dialog({ text, footer, quietTitle, failing, children, ...layer }: DialogProps) {
  const { top, bottom } = useSafeAreaInsets();
  const { freeHeight, keyboardHeight } = useFreeHeight();
  return (
    <Layer {...layer}>
      <View
        pointerEvents="box-none"
        className="items-center justify-center p-4"
        style={{ marginTop: top, height: freeHeight - (keyboardHeight > 0 ? 0 : bottom) }}
      >
        <View
          className={`w-full shrink gap-4 rounded-sheet border py-6 ${failing ? 'border-alarm bg-failGround' : 'border-divider bg-card'}`}
          style={{ maxWidth: WIDTHS.dialog }}
        >
          <Scroller className="gap-3 px-6">
            <AppText
              role="heading"
              aria-level={2}
              {...(quietTitle
                ? { kind: 'label', tone: 'muted', className: 'text-center' }
                : { kind: 'lead' })}
            >
              {layer.title}
            </AppText>
            {!!text && <AppText tone="muted">{text}</AppText>}
            {children}
          </Scroller>
          <View className="gap-2 px-6">{footer}</View>
        </View>
      </View>
    </Layer>
  );
}
