import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { EXAMPLES, type Example } from '../../domain/checklist/examples';
import type { ProfileForm } from '../../domain/checklist/form';

interface ExampleOfferProps {
  form: ProfileForm;
  taken: Example | undefined;
  onTake(example: Example): void;
}

/** Offers the examples to a new profile that has no items yet. */
export function ExampleOffer({ form, taken, onTake }: ExampleOfferProps) {
  const { t } = useTranslation();
  if (form.items.length === 0 && form.groups.length === 0)
    return (
      <Section title={t('profile.example.title')}>
        <ButtonRow>
          {(Object.keys(EXAMPLES) as Example[]).map((example) => (
            <Button
              key={example}
              look="outline"
              label={t(`profile.example.name.${example}`)}
              onPress={() => onTake(example)}
            />
          ))}
        </ButtonRow>
      </Section>
    );
  return (
    taken && (
      <Notice
        look="caution"
        text={t('profile.example.caution')}
        detail={`${t(`profile.example.source.${taken}`)} ${t('profile.example.localRules')}`}
      />
    )
  );
}
