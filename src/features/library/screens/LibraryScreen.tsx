import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useState } from 'react';
import type { TabParamList } from '../../../navigation/types';
import { useNow } from '../../../services';
import { useUnits } from '../../profile';
import { useSavedRoutes } from '../../routes';
import { useWalkEntries } from '../../walk';
import { useLibraryActions } from '../hooks/useLibraryActions';
import { LibraryView } from './LibraryScreen.view';

export function LibraryScreen() {
  const navigation =
    useNavigation<BottomTabNavigationProp<TabParamList, 'Library'>>();
  // The section is a route parameter, so that another screen can open the history.
  const { params } = useRoute<RouteProp<TabParamList, 'Library'>>();
  const routes = useSavedRoutes();
  const walks = useWalkEntries();
  const nowMs = useNow();
  const units = useUnits();
  const actions = useLibraryActions();
  const [query, setQuery] = useState('');
  return (
    <LibraryView
      routes={routes}
      walks={walks}
      section={params?.section ?? (routes.length > 0 ? 'routes' : 'walks')}
      query={query}
      nowMs={nowMs}
      units={units}
      actions={actions}
      onSectionChange={section => navigation.setParams({ section })}
      onQueryChange={setQuery}
    />
  );
}
