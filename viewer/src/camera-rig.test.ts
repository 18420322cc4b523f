import { Vector3 } from 'three';
import { CameraRig } from './camera-rig';

const exterior = {
  pivot: new Vector3(),
  distance: 10,
  azimuth: 0,
  elevation: 0.1,
  halfWidth: 0.22,
};
const seat = { ...exterior, distance: 0 };

test('is at rest until the user moves it', () => {
  expect(new CameraRig(exterior).isMoving).toBe(false);
});

test('keeps the camera above the ground', () => {
  const rig = new CameraRig(exterior);
  rig.drag(0, -5);
  expect(rig.pose.elevation).toBe(0);
});

test('limits the zoom', () => {
  const rig = new CameraRig(exterior);
  rig.zoom(100);
  expect(rig.pose.halfWidth).toBeCloseTo(0.1);
});

test('turns in opposite directions outside and in a seat', () => {
  const rigs = [new CameraRig(exterior), new CameraRig(seat)];
  rigs.forEach(rig => rig.drag(0.5, 0));
  expect(rigs.map(rig => rig.pose.azimuth)).toEqual([1.8, -0.75]);
});

test.each([8, 100])(
  'a fling stops at the same angle with %i ms frames',
  frameMs => {
    const rig = new CameraRig(exterior);
    rig.fling(0.001);
    while (rig.isMoving) {
      rig.advance(frameMs);
    }
    expect(rig.pose.azimuth).toBeCloseTo(1, 1);
  },
);

test('returns to a preset by the shortest turn', () => {
  const rig = new CameraRig({ ...exterior, azimuth: 2 * Math.PI + 1 });
  rig.moveTo(exterior, { isAnimated: true });
  rig.advance(450);
  expect(rig.pose.azimuth).toBeCloseTo(2 * Math.PI + 0.5);
});

test('a transition ends at the preset', () => {
  const rig = new CameraRig(exterior);
  rig.moveTo(seat, { isAnimated: true });
  rig.advance(900);
  expect([rig.pose.distance, rig.isMoving]).toEqual([0, false]);
});
