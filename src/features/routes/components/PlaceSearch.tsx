import { useState } from 'react';
import type { LatLng } from '../../../lib/geo';
import { useUnits } from '../../profile';
import { usePlaceSuggestions } from '../hooks/usePlaceQueries';
import { PlaceSearchForm, type PlaceSearchFormProps } from './PlaceSearchForm';

interface PlaceSearchProps extends Pick<
  PlaceSearchFormProps,
  'origin' | 'onSelect' | 'onChooseOnMap'
> {
  /** Places near this point rank first. */
  near: LatLng | null;
}

/** Connects the search form to the geocoder. */
export function PlaceSearch({ near, ...props }: PlaceSearchProps) {
  const [text, setText] = useState('');
  const { suggestions, retry } = usePlaceSuggestions(text, near);
  return (
    <PlaceSearchForm
      {...props}
      text={text}
      suggestions={suggestions}
      units={useUnits()}
      onTextChange={setText}
      onRetry={() => retry()}
    />
  );
}
