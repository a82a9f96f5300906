import type { Flow } from '../../../hooks/useMeasuring';

export type StepProps<Step extends Flow['step']> = Extract<Flow, { step: Step }>;
