import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { ListRow, ModalSheet } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import type { LibraryActions } from '../hooks/useLibraryActions';
import type { LibraryItem } from '../libraryItems';
import { RenameForm } from './RenameForm';

export interface ItemSheetState {
  item: LibraryItem;
  page: 'menu' | 'rename';
  isVisible: boolean;
}

interface ItemSheetProps {
  state: ItemSheetState;
  actions: LibraryActions;
  onStateChange: (state: ItemSheetState) => void;
}

/** The menu of one route or walk. Give it the item's id as its key, so that each item has its own draft name. */
export function ItemSheet({ state, actions, onStateChange }: ItemSheetProps) {
  const { t } = useTranslation(['library', 'common']);
  const { item, page, isVisible } = state;
  const [draftName, setDraftName] = useState(item.name);
  const closeSheet = () => onStateChange({ ...state, isVisible: false });

  function closeAfter(runAction: () => void) {
    runAction();
    closeSheet();
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={page === 'rename' ? t('actions.rename') : item.name}
    >
      {page === 'rename' ? (
        <RenameForm
          draft={draftName}
          onDraftChange={setDraftName}
          onSave={name => closeAfter(() => actions.renameItem(item, name))}
        />
      ) : (
        <View>
          <ListRow
            icon={Repeat}
            tone="primary"
            title={t('actions.repeat')}
            subtitle={t('actions.repeatHint')}
            trailing={null}
            onPress={() => closeAfter(() => actions.repeatItem(item))}
          />
          {item.type === 'route' ? (
            <ListRow
              icon={item.route.favourite ? HeartOff : Heart}
              title={t(
                item.route.favourite
                  ? 'actions.removeFavourite'
                  : 'actions.addFavourite',
              )}
              trailing={null}
              onPress={() =>
                closeAfter(() =>
                  actions.setFavourite(item.id, !item.route.favourite),
                )
              }
            />
          ) : (
            <ListRow
              icon={Share}
              title={t('actions.exportGpx')}
              trailing={null}
              onPress={() => closeAfter(() => actions.exportGpx(item.id))}
            />
          )}
          <ListRow
            icon={Pencil}
            title={t('actions.rename')}
            trailing={null}
            onPress={() => onStateChange({ ...state, page: 'rename' })}
          />
          <ListRow
            icon={Trash}
            tone="danger"
            title={t('common:delete')}
            trailing={null}
            onPress={() => closeAfter(() => actions.deleteItem(item))}
          />
        </View>
      )}
    </ModalSheet>
  );
}
