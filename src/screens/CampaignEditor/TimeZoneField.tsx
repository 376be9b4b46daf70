import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Place } from '../../api/places';
import {
  Banner,
  ListGroup,
  ListRow,
  PickerField,
  SearchField,
  Sheet,
} from '../../components';
import { ErrorAnchor } from '../../components/form/ErrorAnchor';
import { PlaceResults } from '../../components/form/PlaceResults';
import { useField } from '../../components/form/useField';
import type { CampaignValues } from '../../forms/campaignForm';
import { useFormat } from '../../libs/format';
import { useServices } from '../../services/ServicesContext';
import { useServerTime } from '../../stores/useServerTime';
import { formatTimeZone, isTimeZoneSupported } from './timeZones';

interface TimeZoneSheetProps {
  value: string;
  onSelect(timeZone: string): void;
  onClose(): void;
}

/** Finds a time zone by any city in it, in any language that place search knows. */
function TimeZoneSheet({ value, onSelect, onClose }: TimeZoneSheetProps) {
  const { t } = useTranslation('editors');
  const { config } = useServices();
  const { formatTime } = useFormat();
  const now = useServerTime();
  const [searchText, setSearchText] = useState('');
  const [isUnsupported, setIsUnsupported] = useState(false);
  // "America/Sao_Paulo" searches for "Sao Paulo".
  const cityName = formatTimeZone(searchText.replace(/^.*\//, '')).trim();

  function selectPlace({ timeZone }: Place) {
    if (isTimeZoneSupported(timeZone)) {
      onSelect(timeZone);
    } else {
      setIsUnsupported(true);
    }
  }

  return (
    <Sheet visible title={t('campaign.timeZone')} onClose={onClose}>
      <SearchField
        label={t('campaign.timeZoneSearch')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {isUnsupported && (
        <Banner tone="danger" message={t('campaign.timeZoneUnsupported')} />
      )}
      {cityName ? (
        <PlaceResults
          searchText={cityName}
          emptyMessage={t('campaign.timeZoneNoResults')}
          getSubtitle={({ timeZone }) => timeZone && formatTimeZone(timeZone)}
          onSelect={selectPlace}
        />
      ) : (
        <ListGroup>
          {[...new Set([value, config.timeZone, 'UTC'])].map(timeZone => (
            <ListRow
              key={timeZone}
              title={formatTimeZone(timeZone)}
              value={formatTime(now, timeZone)}
              selected={timeZone === value}
              onPress={() => onSelect(timeZone)}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}

export function TimeZoneField() {
  const { t } = useTranslation('editors');
  const { control } = useFormContext<CampaignValues>();
  const { value, onChange, error } = useField<CampaignValues, string>({
    control,
    name: 'timeZone',
  });
  const [isChoosing, setIsChoosing] = useState(false);

  function selectTimeZone(timeZone: string) {
    setIsChoosing(false);
    onChange(timeZone);
  }

  return (
    <ErrorAnchor error={error}>
      <PickerField
        label={t('campaign.timeZone')}
        hint={t('campaign.timeZoneHint')}
        error={error}
        icon="globe-outline"
        value={formatTimeZone(value)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <TimeZoneSheet
          value={value}
          onSelect={selectTimeZone}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </ErrorAnchor>
  );
}
