import { buildRoute } from '../../../../../test/fixtures/routes';
import { buildCourse } from '../../core/course';
import { sliceRoute } from '../sliceRoute';

describe('sliceRoute', () => {
  const course = buildCourse(
    buildRoute(
      [
        {
          lengthM: 200,
          streetName: 'Main Street',
          streetSide: 'left',
          gradePct: 4,
        },
        { lengthM: 200, streetName: 'Mill Lane', bearingDeg: 90 },
      ],
      { benchesAtM: [50, 350] },
    ),
  );

  it('mirrors sides, grades and rest stops when it runs backward', () => {
    expect(sliceRoute(course, 300, 0)).toMatchObject({
      distanceM: 300,
      junctionIndexes: [1],
      restStops: [{ distanceAlongM: 250 }],
      segments: [
        { streetName: 'Mill Lane' },
        { streetName: 'Main Street', streetSide: 'right', gradePct: -4 },
      ],
    });
  });
});
