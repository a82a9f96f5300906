import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSheet } from '../../components/LanguageSheet';
import { ListRow } from '../../components/ListRow';
import { useDisplay, useKitchenDisplay, useSettings } from '../../hooks/useSettings';
import { nameLanguage, type Language } from '../../language';

export function LanguageRow({ onChange }: { onChange(language: Language | null): void }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { language } = useKitchenDisplay();
  const followsPhone = !useSettings().language;
  const overridden = useDisplay().language !== language;
  const chosen = nameLanguage(language);
  return (
    <>
      <ListRow
        icon="translate"
        title={t('settings.language.title')}
        detail={overridden ? t('settings.language.overridden', { chosen }) : chosen}
        onPress={() => setOpen(true)}
      />
      {open && (
        <LanguageSheet
          title={t('settings.language.title')}
          usual={t('settings.language.ofPhone')}
          chosen={followsPhone ? null : language}
          onChoose={(choice) => {
            setOpen(false);
            onChange(choice);
          }}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
