import type en from '../en/backup';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
