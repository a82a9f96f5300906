import { useMutation } from '@tanstack/react-query';

import { Notice } from '../../../components/Notice';
import { lines } from '../../../domain/basics/text';
import { useLimitNews } from '../../../hooks/useBackup';
import { useServices } from '../../../hooks/useServices';
import { useDisplay } from '../../../hooks/useSettings';
import { describeError } from '../../../language/errors';
import { describeDroppedChecks, describeLimitNews } from '../../../language/limitNews';

const MOST_LISTED = 8;

/** Stays until it is answered, on any screen. `name` is for a screen that shows several profiles. */
export function LimitNews({ profileId, name }: { profileId: string; name?: string }) {
  const { backup } = useServices();
  const { unit, t } = useDisplay();
  const found = useLimitNews(profileId);
  const dismiss = useMutation({
    mutationFn: (through: number) => backup.dismissLimitNews(profileId, through),
  });
  if (!found) return null;

  const all = [
    ...found.dropped.map((checks) => describeDroppedChecks(checks, t)),
    ...found.news.map((news) => describeLimitNews(news, unit, t)),
  ];
  const more = all.length > MOST_LISTED && t('backup.andMore', { more: all.length - MOST_LISTED });
  const subject = found.dropped.length === 0 ? 'limits' : found.news.length === 0 ? 'checks' : 'both';
  return (
    <Notice
      look="caution"
      text={name ? t(`backup.news.titleIn.${subject}`, { name }) : t(`backup.news.title.${subject}`)}
      detail={lines(...all.slice(0, MOST_LISTED), more, dismiss.error && describeError(dismiss.error, t))}
      action={{ label: t('backup.news.dismiss'), onPress: () => dismiss.mutate(found.through) }}
    />
  );
}
