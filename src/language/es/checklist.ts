import type en from '../en/checklist';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
