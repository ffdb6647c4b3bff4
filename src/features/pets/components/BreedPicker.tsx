import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ListCard,
  ListRow,
  ModalSheet,
  SearchField,
  Text,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme';
import { findBreed, searchBreeds } from '../breeds';

interface BreedPickerProps {
  /** A breed id, or null for "Mixed or not sure". */
  value: number | null;
  onChange: (breedId: number | null) => void;
  initialQuery?: string;
}

/** A search field above every matching breed. It does not scroll by itself. */
export function BreedPicker({
  value,
  onChange,
  initialQuery = '',
}: BreedPickerProps) {
  const { t } = useTranslation('pets');
  const [query, setQuery] = useState(initialQuery);
  const [initialBreed] = useState(() => findBreed(value));
  const deferredQuery = useDeferredValue(query).trim();
  const isSearching = deferredQuery !== '';

  const breeds = useMemo(() => {
    const matches = searchBreeds(deferredQuery);
    // The breed chosen earlier comes first, so that it is visible without scrolling.
    return initialBreed && !isSearching
      ? [initialBreed, ...matches.filter(breed => breed !== initialBreed)]
      : matches;
  }, [deferredQuery, initialBreed, isSearching]);

  const mixedRow = (
    <ListRow
      title={t('mixedBreed')}
      subtitle={t('mixedBreedHint')}
      isSelected={value === null}
      onPress={() => onChange(null)}
    />
  );
  return (
    <View style={styles.picker}>
      <SearchField
        label={t('picker.search')}
        query={query}
        onChange={setQuery}
      />
      {breeds.length === 0 && (
        <Text variant="detail" color="textSecondary" aria-live="polite">
          {t('picker.noMatch', { query: deferredQuery })}
        </Text>
      )}
      <View role="radiogroup" aria-label={t('picker.title')}>
        <ListCard>
          {!isSearching && mixedRow}
          {breeds.map(breed => (
            <ListRow
              key={breed.id}
              title={breed.name}
              subtitle={t(`tolerance.${breed.heatTolerance}`)}
              isSelected={breed.id === value}
              onPress={() => onChange(breed.id)}
            />
          ))}
          {isSearching && mixedRow}
        </ListCard>
      </View>
    </View>
  );
}

interface BreedSheetProps extends BreedPickerProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Closes itself after a choice. */
export function BreedSheet({
  isVisible,
  onClose,
  onChange,
  ...pickerProps
}: BreedSheetProps) {
  const { t } = useTranslation('pets');
  return (
    <ModalSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('picker.title')}
      isFullHeight
    >
      <BreedPicker
        {...pickerProps}
        onChange={breedId => {
          onChange(breedId);
          onClose();
        }}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ picker: { gap: spacing.md } });
