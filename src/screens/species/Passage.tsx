import { Text } from '~/components/ui/Text';
import type { GlossaryEntry } from '~/lib/glossary';
import { useCatalogue } from '~/stores/app';
import { openSheet } from '~/stores/sheet';

export const explain = ({ term, meaning }: GlossaryEntry): void =>
  openSheet({ title: term, content: <Text className="pb-4">{meaning}</Text> });

/** Prose in which each botanical term opens its meaning. */
export function Passage({ text }: { text: string }) {
  const { markTerms } = useCatalogue();
  return (
    <Text>
      {markTerms(text).map(({ text: run, entry }, index) =>
        entry ? (
          <Text
            key={index}
            role="link"
            tone="accent"
            className="underline"
            onPress={() => explain(entry)}
          >
            {run}
          </Text>
        ) : (
          run
        ),
      )}
    </Text>
  );
}
