import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { joinUnits } from '@/locales/format/joinUnits';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { CITATIONS } from '../citations';
import type { HealthFigure } from '../figures';
import { formatFigureValues } from '../formatFigureValues';
import { CitationRow } from './CitationRow';

export function FigureCard({ figure: { name, origin, citations } }: { figure: HealthFigure }) {
  const { t } = useTranslation('sources');
  const values = formatFigureValues(useFormat());
  return (
    <Card gap={space.sm}>
      <View style={{ gap: space.xs }}>
        <View style={layout.wrap}>
          <Text role="heading" variant="secondary" weight="semibold" color="secondary">
            {t(`figures.${name}.title`)}
          </Text>
          {origin !== 'published' && <Tag tone="protein" label={t(`origins.${origin}`)} />}
        </View>
        <Text variant="heading">{joinUnits(t(`figures.${name}.value`, values))}</Text>
        <Text variant="secondary" color="secondary">
          {joinUnits(t(`figures.${name}.explanation`, values))}
        </Text>
      </View>
      {citations.map((id) => (
        <CitationRow key={id} citation={CITATIONS[id]} />
      ))}
    </Card>
  );
}
