import type en from '../en/accuracy';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
