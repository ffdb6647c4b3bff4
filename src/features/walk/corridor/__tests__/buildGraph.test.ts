import {
  buildGridCorridor,
  buildJunctionCorridor,
  getGridPoint,
} from '../../../../../test/fixtures/corridor';
import { completeTask } from '../../../../../test/fixtures/tasks';
import { decodePolyline, getDistanceM } from '../../../../lib/geo';
import { buildCorridorGraph } from '../buildGraph';
import { listEdgesNear } from '../snap';

describe('buildCorridorGraph', () => {
  // 6,561 nodes and 12,960 edges, which take several blocks.
  const corridor = buildGridCorridor({ blockRadius: 40 });
  const graph = completeTask(buildCorridorGraph(corridor));

  it('decodes the nodes of every block to their positions', () => {
    const errorsM = decodePolyline(corridor.nodePolyline).map((point, node) =>
      getDistanceM(point, graph.nodes[node]),
    );
    expect(Math.max(...errorsM)).toBeLessThan(0.001);
  });

  it('indexes the edges of the last block', () => {
    const edges = listEdgesNear(graph, getGridPoint(3950, 4000), 5);
    expect(edges).toMatchObject([{ edge: 12_959 }]);
  });

  it('rejects a corridor with no edge', () => {
    const empty = buildJunctionCorridor(getGridPoint(0, 0), []);
    expect(() => completeTask(buildCorridorGraph(empty))).toThrow(RangeError);
  });
});
