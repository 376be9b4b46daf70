import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrganizerCampaignQuery } from '../../api/organizerCampaigns';
import {
  Header,
  InfoRow,
  LanguagePicker,
  LinkCard,
  MessageBlock,
  QueryState,
  Screen,
  ShareDocumentButton,
  Skeleton,
} from '../../components';
import { useLocale } from '../../libs/i18n';
import { radii } from '../../libs/theme';
import type { ScreenProps } from '../../navigation/types';

export function PosterScreen({ route, navigation }: ScreenProps<'Poster'>) {
  const { t } = useTranslation('matchday');
  const query = useOrganizerCampaignQuery(route.params.campaignId);
  const [locale, setLocale] = useState(useLocale().language);

  return (
    <Screen
      header={<Header title={t('poster.title')} onBack={navigation.goBack} />}
      footer={
        query.data && (
          <>
            <LanguagePicker value={locale} onChange={setLocale} />
            <ShareDocumentButton
              campaign={query.data}
              document={{ type: 'poster', format: 'pdf', locale }}
              label={t('poster.share')}
            />
          </>
        )
      }
    >
      <QueryState
        query={query}
        skeleton={<Skeleton height={420} radius={radii.card} />}
      >
        {({ name, organizerName, url, slug }) => (
          <>
            <MessageBlock title={name} message={organizerName} />
            <LinkCard
              url={url}
              qrLabel={t('poster.qrLabel', { name })}
              code={slug}
              hint={t('poster.codeHint')}
            />
            <InfoRow icon="print-outline" text={t('poster.contents')} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
