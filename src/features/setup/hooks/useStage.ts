import { type Loadable, useStored } from '@/hooks/useStored';

import { type Stage, stageOf } from '../data/stage';

export const useStage = (): Loadable<Stage> => useStored(stageOf);
