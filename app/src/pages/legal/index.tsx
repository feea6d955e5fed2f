import { getLegalDocument } from '@mesura/core/legal/getLegalDocument';
import { Card } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useLanguage } from '@/hooks/useLanguage';
import type { PageProps } from '@/navigation/params';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

export function LegalPage({ route }: PageProps<'Legal'>) {
  const language = useLanguage();
  const { title, updated, summary, sections } = getLegalDocument(route.params.document, language);
  return (
    <Screen header={<PageHeader title={title} />}>
      <Hero style={layout.stack}>
        <Text weight="medium" color="white">
          {summary}
        </Text>
        <Text variant="caption" color="onForest">
          {updated}
        </Text>
      </Hero>
      {sections.map(({ id, heading, paragraphs }) => (
        <Card key={id} gap={space.sm}>
          <Text role="heading" variant="heading">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable color="secondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
