import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Campaign } from '../../api/types';
import { Banner, SegmentedControl, Text } from '../../components';
import { spacing } from '../../libs/theme';
import { ImportMap } from './ImportMap';
import { ImportRowCard } from './ImportRowCard';
import { partitionRows, type ImportRow } from './importRows';

const GROUPS = ['invalid', 'valid'] as const;

interface ImportPreviewProps {
  campaign: Campaign;
  fileName: string;
  rows: ImportRow[];
}

/** The map above the rows. Rows with errors are listed first, apart from the rest. */
export function ImportPreview({
  campaign,
  fileName,
  rows,
}: ImportPreviewProps) {
  const { t } = useTranslation('matchday');
  const groups = useMemo(() => partitionRows(rows), [rows]);
  const hasErrors = groups.invalid.length > 0;
  const [group, setGroup] = useState<(typeof GROUPS)[number]>(
    hasErrors ? 'invalid' : 'valid',
  );
  const [selectedRow, setSelectedRow] = useState<ImportRow>();
  const hasQuiz = groups.valid.some(({ kind }) => kind === 'quiz');

  const header = (
    <View style={styles.header}>
      <Text variant="footnote" color="textSecondary">
        {`${fileName} · ${t(hasErrors ? 'dropImport.errorsSkipped' : 'dropImport.noErrors')}`}
      </Text>
      {GROUPS.every(name => groups[name].length > 0) && (
        <SegmentedControl
          label={t('dropImport.rows')}
          options={GROUPS.map(value => ({
            value,
            label: t(`dropImport.${value}Rows`, {
              total: groups[value].length,
            }),
          }))}
          value={group}
          onChange={setGroup}
        />
      )}
      {hasQuiz && group === 'valid' && (
        <Banner message={t('dropImport.quizNotice')} />
      )}
    </View>
  );

  return (
    <>
      <ImportMap campaign={campaign} rows={rows} selectedRow={selectedRow} />
      <FlatList
        data={groups[group]}
        renderItem={({ item }) => (
          <ImportRowCard row={item} onLocate={setSelectedRow} />
        )}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  header: { gap: spacing.md, marginBottom: spacing.xs },
});
