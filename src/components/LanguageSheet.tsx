import { LANGUAGES, nameLanguage, type Language } from '../language';
import { ChoiceSheet } from './ChoiceSheet';

interface LanguageSheetProps {
  title: string;
  /** The name of the first choice, which is to follow some other setting. */
  usual: string;
  chosen: Language | null;
  onChoose(language: Language | null): void;
  onDismiss(): void;
}

export function LanguageSheet({ usual, ...sheet }: LanguageSheetProps) {
  const languages = LANGUAGES.map((value) => ({ value, name: nameLanguage(value) }));
  return <ChoiceSheet {...sheet} choices={[{ value: null, name: usual }, ...languages]} />;
}
