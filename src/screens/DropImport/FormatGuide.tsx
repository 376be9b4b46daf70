import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  InfoRow,
  ListGroup,
  ListRow,
  ScreenIntro,
  Text,
} from '../../components';
import { useFormat } from '../../libs/format';
import { spacing } from '../../libs/theme';

const SAMPLE_POSITION = { lat: 38.7139, lng: -9.1394 };
const SAMPLE_COINS = 20;

function SampleTable() {
  const { t } = useTranslation('matchday');
  const { formatNumber } = useFormat();
  const columns = [
    ['title', t('dropImport.sampleTitle')],
    ['lat', formatNumber(SAMPLE_POSITION.lat, 4)],
    ['lng', formatNumber(SAMPLE_POSITION.lng, 4)],
    ['coins', formatNumber(SAMPLE_COINS)],
  ] as const;

  return (
    <Card style={styles.table}>
      {columns.map(([field, value]) => (
        <View key={field} style={styles.column}>
          <Text variant="footnoteStrong" color="accentText">
            {t(`dropImport.field.${field}`)}
          </Text>
          <Text variant="footnote" tabular>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

export function FormatGuide() {
  const { t } = useTranslation('matchday');
  return (
    <>
      <ScreenIntro
        title={t('dropImport.introTitle')}
        message={t('dropImport.introMessage')}
      />
      <ListGroup>
        <ListRow
          icon="grid-outline"
          title={t('dropImport.spreadsheetTitle')}
          subtitle={t('dropImport.spreadsheetMessage')}
        />
        <ListRow
          icon="map-outline"
          title={t('dropImport.mapFileTitle')}
          subtitle={t('dropImport.mapFileMessage')}
        />
      </ListGroup>
      <SampleTable />
      <InfoRow icon="diamond-outline" text={t('dropImport.defaults')} />
      <InfoRow icon="document-outline" text={t('dropImport.limits')} />
    </>
  );
}

const styles = StyleSheet.create({
  table: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  column: { gap: spacing.xs },
});
