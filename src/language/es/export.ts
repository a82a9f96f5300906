import type en from '../en/export';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
