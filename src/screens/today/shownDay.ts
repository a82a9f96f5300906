import type { Agenda } from '../../domain/day/agenda';
import type { DayRecord } from '../../domain/day/days';

/** What each part of Today is given: the chosen day's record, and the kitchen as it is now. */
export interface ShownDay {
  record: DayRecord;
  agenda: Agenda;
}
