import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Campaign } from '../../api/types';
import { ListGroup, ListRow, Sheet, Text } from '../../components';
import { useFormat } from '../../libs/format';

/** A row that opens the organizer's rules, followed by the terms common to all campaigns. */
export function OfficialRules({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation('join');
  const { formatDateTime } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { timeZone } = campaign;

  return (
    <>
      <ListGroup>
        <ListRow
          icon="document-text-outline"
          title={t('rules')}
          subtitle={t('rulesAcceptance')}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet
        visible={isOpen}
        title={t('rules')}
        onClose={() => setIsOpen(false)}
      >
        {campaign.rulesText ? <Text>{campaign.rulesText}</Text> : null}
        <Text variant="subhead" color="textSecondary">
          {t('rulesOrganizer', {
            organizer: campaign.organizerName,
            start: formatDateTime(campaign.startsAt, timeZone),
            end: formatDateTime(campaign.endedAt ?? campaign.endsAt, timeZone),
            prizesClose: formatDateTime(campaign.prizesCloseAt, timeZone),
          })}
        </Text>
        <Text variant="subhead" color="textSecondary">
          {t('rulesNoPurchase')}
        </Text>
        <Text variant="subhead" color="textSecondary">
          {t('rulesSponsors')}
        </Text>
      </Sheet>
    </>
  );
}
