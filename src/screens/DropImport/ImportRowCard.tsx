import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FieldError, FieldErrorCode } from '../../api/types';
import { useErrorMessages } from '../../api/useErrorMessages';
import { Card, DropKindTile, Icon, Text } from '../../components';
import { useFormat } from '../../libs/format';
import { spacing } from '../../libs/theme';
import { getRowPosition, type ImportRow } from './importRows';

const FIELDS = ['title', 'lat', 'lng', 'kind', 'coins', 'radiusM'] as const;
/** These concern the whole position, although the server reports them on `lat`. */
const POSITION_CODES: FieldErrorCode[] = [
  'outside_area',
  'coordinates_swapped',
  'no_point',
];
const TILE_SIZE = 40;

interface ImportRowCardProps {
  row: ImportRow;
  onLocate(row: ImportRow): void;
}

export function ImportRowCard({ row, onLocate }: ImportRowCardProps) {
  const { t } = useTranslation(['matchday', 'common']);
  const { formatDistance } = useFormat();
  const { getFieldErrorMessage } = useErrorMessages();
  const isValid = row.errors.length === 0;
  const hasPosition = getRowPosition(row) !== undefined;
  const facts = [
    t('dropImport.row', { number: row.rowNumber }),
    ...(isValid
      ? [t('common:coins', { count: row.coins }), formatDistance(row.radiusM)]
      : []),
  ];

  function describeError({ field, code }: FieldError) {
    const message = getFieldErrorMessage(code);
    const name = FIELDS.find(candidate => candidate === field);
    return name && !POSITION_CODES.includes(code)
      ? `${t(`dropImport.field.${name}`)}: ${message}`
      : message;
  }

  return (
    <Card
      onPress={hasPosition ? () => onLocate(row) : undefined}
      style={styles.row}
    >
      {isValid ? (
        <DropKindTile kind={row.kind} size={TILE_SIZE} />
      ) : (
        <View style={styles.errorIcon}>
          <Icon name="alert-circle" size={28} color="danger" />
        </View>
      )}
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {row.title || t('dropImport.untitled')}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {facts.join(' · ')}
        </Text>
        {row.errors.map(error => (
          <Text key={error.field + error.code} variant="subhead" color="danger">
            {describeError(error)}
          </Text>
        ))}
      </View>
      {hasPosition && (
        <Icon name="locate-outline" size={20} color="textSecondary" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  errorIcon: { width: TILE_SIZE, alignItems: 'center' },
  labels: { flex: 1, gap: 2 },
});
