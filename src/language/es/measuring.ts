import type en from '../en/measuring';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
