import type { FieldProblem } from './fields';

type BareCode =
  | 'profileDeleted'
  | 'newerDatabase'
  | 'recordsLost'
  | 'tooDamagedToSave'
  | 'noRoomForDamaged'
  | 'deviceFull'
  | 'stillRestoring'
  | 'signedOut'
  | 'noServer'
  | 'notServerAddress'
  | 'notHttps'
  | 'noPassword'
  | 'wrongPassword'
  | 'serverUnreachable'
  | 'notTheServer'
  | 'notBackupFile'
  | 'backupNewer'
  | 'backupCut'
  | 'backupAltered'
  | 'backupOversized'
  | 'changedWhileSaving'
  | 'insecureAddress'
  | 'openInAnotherTab'
  | 'dayHasReadings'
  | 'nothingToSend'
  | 'nothingToPrint'
  | 'tooMuchToPrint'
  | 'deletedMeanwhile'
  | 'batchStillCooling'
  | 'wrongClockForTimes';

/** The server's own `reason` is in English. */
type ServerProblem =
  { code: 'serverSays'; reason: string } | { code: 'serverStatus'; address: string; status: number };

/** Why something cannot be done. `describeProblem` puts it into words. */
export type Problem =
  { code: BareCode } | FieldProblem | ServerProblem | { code: 'tooManyAddresses'; most: number };

/** A failure that a user can meet and put right. Its message is only the code. */
export class UserError extends Error {
  readonly problem: Problem;

  constructor(problem: Problem | BareCode) {
    super(typeof problem === 'string' ? problem : problem.code);
    this.problem = typeof problem === 'string' ? { code: problem } : problem;
  }
}
