import { useTranslation } from 'react-i18next';

import { describeError } from '../language/errors';
import { Notice, type NoticeProps } from './Notice';

interface ErrorNoticeProps extends Partial<Pick<NoticeProps, 'text' | 'action'>> {
  error: unknown;
}

/** What failed, which is "Not saved" unless `text` says otherwise, and why. With no error it draws nothing. */
export function ErrorNotice({ error, text, action }: ErrorNoticeProps) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      look="alarm"
      text={text ?? t('common.notSaved')}
      detail={describeError(error, t)}
      action={action}
    />
  );
}
