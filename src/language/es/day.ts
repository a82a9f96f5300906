import type en from '../en/day';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
