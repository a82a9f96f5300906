export { absentCrashReporter as deviceCrashReporter } from './crashReporter.types';
