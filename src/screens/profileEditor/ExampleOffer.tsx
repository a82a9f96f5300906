import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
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
  if (form.items.length === 0 && form.groups.length === 0)
    return (
      <Section title="Start from an example">
        <ButtonRow>
          {EXAMPLES.map((example) => (
            <Button
              key={example.label}
              look="outline"
              label={example.label}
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
        text="These are starting values"
        detail={`The limits follow ${taken.source}. Your local rules and your own plan decide the limits and times.`}
      />
    )
  );
}
