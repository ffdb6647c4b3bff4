import { useMemo } from 'react';
import { z } from 'zod';
import { createStore, useStore } from 'zustand';
import { memoizePerServices, useServices, type Services } from '../../services';
import {
  getRecordStorage,
  subscribeToLocalDataDeletion,
  type RecordFormat,
} from '../../storage';
import { getHistoryStore, useWalkEntries } from '../walk';
import {
  findNewAwards,
  getTotals,
  listBadges,
  type Award,
  type Badge,
  type Totals,
} from './badges';

const AWARDS_KEY = 'awards';

const awardSchema = z.object({
  code: z.string(),
  earnedAtMs: z.number(),
  walkId: z.string(),
});

// An invalid award is dropped alone, because the history cannot rebuild those of deleted walks.
const AWARDS_FORMAT: RecordFormat<Award[]> = {
  version: 1,
  schema: z
    .array(awardSchema.nullable().catch(null))
    .transform(awards => awards.filter(award => award !== null)),
};

const getAwardStore = memoizePerServices(services => {
  const store = createStore<{ awards: Award[] }>(() => ({ awards: [] }));
  subscribeToLocalDataDeletion(services, () => store.setState({ awards: [] }));
  return store;
});

export function getAwards(services: Services): Award[] {
  return getAwardStore(services).getState().awards;
}

/** Awards badges as the history grows. Awards are stored apart from it, so deleting a walk revokes none. */
export async function startAchievements(services: Services): Promise<void> {
  const records = getRecordStorage(services);
  const history = getHistoryStore(services);
  const store = getAwardStore(services);

  function grantNewAwards() {
    const newAwards = findNewAwards(
      history.getState().entries,
      getAwards(services),
    );
    if (newAwards.length > 0) {
      store.setState(({ awards }) => ({ awards: [...awards, ...newAwards] }));
      records.writeRecord(AWARDS_KEY, AWARDS_FORMAT, getAwards(services));
    }
  }

  store.setState({
    awards: (await records.readRecord(AWARDS_KEY, AWARDS_FORMAT)) ?? [],
  });
  grantNewAwards();
  history.subscribe(grantNewAwards);
}

export function useAchievements(): { totals: Totals; badges: Badge[] } {
  const walks = useWalkEntries();
  const awards = useStore(getAwardStore(useServices()), state => state.awards);
  return useMemo(() => {
    const totals = getTotals(walks);
    return { totals, badges: listBadges(totals, awards) };
  }, [walks, awards]);
}
