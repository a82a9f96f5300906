import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { describeLimitNews } from '../../../domain/journal/limitNews';
import { useLimitNews } from '../../../hooks/useBackup';
import { useServices } from '../../../hooks/useServices';
import { useDisplay } from '../../../hooks/useSettings';
import { describeError } from '../../../language/errors';

const MOST_LISTED = 8;

/** Stays until it is answered, on any screen. `name` is for a screen that shows several profiles. */
export function LimitNews({ profileId, name }: { profileId: string; name?: string }) {
  const { t } = useTranslation();
  const { backup } = useServices();
  const { unit } = useDisplay();
  const found = useLimitNews(profileId);
  const dismiss = useMutation({
    mutationFn: (through: number) => backup.dismissLimitNews(profileId, through),
  });
  if (!found) return null;

  const lines = found.news.slice(0, MOST_LISTED).map((news) => describeLimitNews(news, unit));
  const unlisted = found.news.length - lines.length;
  return (
    <Notice
      look="caution"
      text={`Limits have changed${name ? ` in ${name}` : ''}`}
      detail={[
        ...lines,
        unlisted > 0 && `And ${unlisted} more`,
        dismiss.error && describeError(dismiss.error, t),
      ]
        .filter(Boolean)
        .join('\n')}
      action={{ label: 'Got it', onPress: () => dismiss.mutate(found.through) }}
    />
  );
}
