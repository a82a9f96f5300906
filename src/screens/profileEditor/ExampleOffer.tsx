import { useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { EXAMPLES, withExample, type Example } from '../../domain/checklist/examples';
import type { ProfileForm } from '../../domain/checklist/form';
import { useServices } from '../../hooks/useServices';

/** Offers the examples to a new profile that has no items yet. */
export function ExampleOffer({ form, onStart }: { form: ProfileForm; onStart(form: ProfileForm): void }) {
  const { newId } = useServices().profileEditing;
  const [taken, setTaken] = useState<Example>();

  function start(example: Example) {
    setTaken(example);
    onStart(withExample(form, example, newId));
  }

  if (form.items.length === 0 && form.groups.length === 0)
    return (
      <Section title="Start from an example">
        <ButtonRow>
          {EXAMPLES.map((example) => (
            <Button key={example.label} look="outline" label={example.label} onPress={() => start(example)} />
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
