import type en from '../en/probe';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
