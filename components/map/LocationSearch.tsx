import { Fragment, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { searchLocations, sortLocations, type MapLocation } from '@/helpers/map/locations';
import { useLanguage } from '@/hooks/useLanguage';
import { Banner } from '@/shared/components/Banner';
import { Divider } from '@/shared/components/Divider';
import { SearchField } from '@/shared/components/TextField';

import { LocationRow } from './LocationRow';

interface LocationSearchProps {
  locations: MapLocation[];
  onSelect: (location: MapLocation) => void;
  /** Shown between the field and the list until the user types. */
  shortcuts?: ReactNode;
}

export function LocationSearch({ locations, onSelect, shortcuts }: LocationSearchProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const language = useLanguage();
  const sortedLocations = useMemo(() => sortLocations(locations, language), [locations, language]);
  const results = searchLocations(sortedLocations, query);

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('map.search.placeholder')} />
      {query === '' && shortcuts}
      {results.length === 0 && (
        <Banner
          tone="neutral"
          icon="map-search-outline"
          title={t('map.search.emptyTitle')}
          message={t('map.search.emptyMessage')}
        />
      )}
      <View>
        {results.map((location, index) => (
          <Fragment key={location.id}>
            {index > 0 && <Divider />}
            <LocationRow location={location} onPress={() => onSelect(location)} />
          </Fragment>
        ))}
      </View>
    </>
  );
}
