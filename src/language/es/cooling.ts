import type en from '../en/cooling';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
