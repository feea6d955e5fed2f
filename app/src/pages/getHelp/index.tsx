import { listHelpRegions } from '@mesura/core/coach/helplines';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { ListGroup } from '@/components/ListGroup';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { CallRow } from './components/CallRow';

export function GetHelpPage() {
  const { t } = useTranslation('help');
  const regionCode = useFormat().region.code;
  const regions = listHelpRegions(regionCode);
  const isRegionListed = regions.some(({ code }) => code === regionCode);

  const generalAdvice = (
    <Card gap={space.sm}>
      <Text role="heading" variant="heading">
        {t('elsewhere.title')}
      </Text>
      <Text color="secondary">{t('elsewhere.message')}</Text>
    </Card>
  );

  return (
    <Screen header={<PageHeader title={t('title')} />} gap={space.md}>
      <Hero style={layout.stack}>
        <Text role="heading" variant="heading" color="white">
          {t('intro.title')}
        </Text>
        <Text color="onForest">{t('intro.message')}</Text>
      </Hero>
      {!isRegionListed && generalAdvice}
      {regions.map(({ code, emergencyNumber, helplines }) => (
        <ListGroup key={code} title={t(`regions.${code}`)}>
          <CallRow tone="danger" name={t('emergency')} phoneNumber={emergencyNumber} />
          {helplines.map(({ name, phoneNumber, kind, source }) => (
            <CallRow
              key={phoneNumber}
              tone="green"
              name={name}
              phoneNumber={phoneNumber}
              description={`${t(`kinds.${kind}`)}\n${source}`}
            />
          ))}
        </ListGroup>
      ))}
      {isRegionListed && generalAdvice}
    </Screen>
  );
}
