import type { Services } from '../../../services';
import type { Course } from '../core/course';
import { findForks } from '../corridor/forks';
import { getOfflineCache } from '../offline/offlineCache';
import { runInSlices } from '../slicedTask';
import type { WalkSession } from './walkSession';

/**
 * Returns a function that adds forks to the current leg once the corridor is there.
 * A route does not record the other ways at its junctions, and the corridor does.
 */
export function createForkFinder(services: Services, session: WalkSession) {
  const searchedCourses = new WeakSet<Course>();

  return async function addMissingForks(): Promise<void> {
    const { graph } = getOfflineCache(services).store.getState();
    const { course } = session.getData().navigation.legs[0];
    if (graph === null || course.includesForks || searchedCourses.has(course)) {
      return;
    }
    searchedCourses.add(course);
    const forks = await runInSlices(services.clock, findForks(graph, course));
    if (forks.length > 0) {
      session.dispatch({ type: 'forks', course, forks });
    }
  };
}
