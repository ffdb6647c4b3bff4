import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import {
  EmptyState,
  Header,
  Screen,
  SearchField,
  SectionHeader,
  SegmentedControl,
  Text,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import type { Units } from '../../../lib/format';
import type { SavedRoute } from '../../routes';
import type { WalkEntry } from '../../walk';
import { FoldedMapIllustration } from '../components/FoldedMapIllustration';
import { ItemSheet, type ItemSheetState } from '../components/ItemSheet';
import { LibraryCard } from '../components/LibraryCard';
import type { LibraryActions } from '../hooks/useLibraryActions';
import { useLibraryRows } from '../hooks/useLibraryRows';
import type { LibraryRow, LibrarySection } from '../libraryItems';
import { styles } from './LibraryScreen.styles';

const SECTIONS: LibrarySection[] = ['routes', 'walks'];

/** A new or restored first row must come into view instead of being inserted above it. */
const CONTENT_POSITION_OPTIONS = { disabled: true };

export interface LibraryViewProps {
  routes: SavedRoute[];
  walks: WalkEntry[];
  section: LibrarySection;
  query: string;
  nowMs: number;
  units: Units;
  actions: LibraryActions;
  onSectionChange: (section: LibrarySection) => void;
  onQueryChange: (query: string) => void;
}

export function LibraryView({
  routes,
  walks,
  section,
  query,
  nowMs,
  units,
  actions,
  onSectionChange,
  onQueryChange,
}: LibraryViewProps) {
  const { t } = useTranslation(['library', 'routes']);
  const rows = useLibraryRows(routes, walks, section, query);
  const [sheet, setSheet] = useState<ItemSheetState | null>(null);
  const isLibraryEmpty = routes.length === 0 && walks.length === 0;
  const isSectionEmpty = (section === 'routes' ? routes : walks).length === 0;
  const planAction = { label: t('empty.action'), onPress: actions.planRoute };

  function renderRow({ item: row }: { item: LibraryRow }) {
    return (
      <View style={styles.row}>
        {row.type === 'heading' ? (
          <SectionHeader title={row.title} />
        ) : (
          <LibraryCard
            item={row}
            nowMs={nowMs}
            units={units}
            onOpen={() => actions.openItem(row)}
            onRepeat={() => actions.repeatItem(row)}
            onMore={() =>
              setSheet({ item: row, page: 'menu', isVisible: true })
            }
          />
        )}
      </View>
    );
  }

  const controls = (
    <View style={styles.controls}>
      <SegmentedControl
        label={t('sections.label')}
        options={SECTIONS.map(value => ({
          value,
          label: t(`sections.${value}`),
        }))}
        value={section}
        onChange={onSectionChange}
      />
      {!isSectionEmpty && (
        <SearchField
          label={t('search')}
          query={query}
          onChange={onQueryChange}
        />
      )}
    </View>
  );

  const emptyList = isSectionEmpty ? (
    <EmptyState
      illustration={<FoldedMapIllustration />}
      style={styles.emptySection}
      title={t(`empty.${section}.title`)}
      message={t(`empty.${section}.message`)}
      action={planAction}
    />
  ) : (
    <EmptyState
      icon={SearchX}
      style={styles.emptySection}
      title={t('noMatch.title', { query: query.trim() })}
      message={t('noMatch.message')}
      secondaryAction={{
        label: t('noMatch.action'),
        onPress: () => onQueryChange(''),
      }}
    />
  );

  const credit = (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      style={styles.credit}
    >
      {t('routes:map.credit')}
    </Text>
  );

  return (
    <>
      <Screen
        header={<Header title={t('title')} />}
        isScrollable={isLibraryEmpty}
      >
        {isLibraryEmpty ? (
          <EmptyState
            illustration={<FoldedMapIllustration />}
            style={styles.emptyLibrary}
            title={t('empty.title')}
            message={t('empty.message')}
            action={planAction}
          />
        ) : (
          <FlashList
            data={rows}
            renderItem={renderRow}
            keyExtractor={row => `${row.type}/${row.id}`}
            getItemType={row => row.type}
            ListHeaderComponent={controls}
            ListEmptyComponent={emptyList}
            ListFooterComponent={rows.length > 0 ? credit : null}
            maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.list}
          />
        )}
      </Screen>
      {sheet && (
        <ItemSheet
          key={sheet.item.id}
          state={sheet}
          actions={actions}
          onStateChange={setSheet}
        />
      )}
    </>
  );
}
