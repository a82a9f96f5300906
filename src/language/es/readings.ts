import type en from '../en/readings';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
