import type en from '../en/profile';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
