import accuracy from './accuracy';
import backup from './backup';
import checklist from './checklist';
import common from './common';
import cooling from './cooling';
import day from './day';
import errors from './errors';
import exporting from './export';
import measuring from './measuring';
import probe from './probe';
import profile from './profile';
import readings from './readings';
import settings from './settings';

export default {
  accuracy,
  backup,
  checklist,
  common,
  cooling,
  day,
  errors,
  export: exporting,
  measuring,
  probe,
  profile,
  readings,
  settings,
};
