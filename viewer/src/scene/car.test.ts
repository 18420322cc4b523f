import { BoxGeometry, Group, Mesh, MeshStandardMaterial } from 'three';
import { Car } from './car';
import { measureBounds } from './traversal';

const definition = {
  paintMaterialNames: ['Car Paint'],
  upholsteryMaterialNames: ['Seats'],
  optionalNodeNames: ['Wheels.18', 'Wheels.20'],
  driverCamera: null,
  rearSeatCamera: null,
};
const selection = {
  gradeNodeNames: ['Wheels.20'],
  bodyColour: { hex: '#000080', finish: 'metallic' as const },
  interiorColour: { hex: '#400000' },
};

function createMesh(nodeName: string, materialName: string, size = [1, 1, 1]) {
  const mesh = new Mesh(
    new BoxGeometry(...size),
    new MeshStandardMaterial({ name: materialName }),
  );
  mesh.userData.name = nodeName;
  return mesh;
}

test('turns a model in centimetres that faces +z, and stands it on the ground', () => {
  const body = createMesh('Body', 'Car Paint', [180, 150, 450]);
  body.position.set(500, -30, 20);
  const car = new Car(new Group().add(body), definition);
  const { min, max } = measureBounds(car.root);
  expect([...min, ...max]).toEqual(
    [-2.25, 0, -0.9, 2.25, 1.5, 0.9].map(value => expect.closeTo(value)),
  );
  expect(car.convertPoint([500, -30, 245]).x).toBeCloseTo(2.25);
});

test('colours only the named materials', () => {
  const meshes = ['Car Paint', 'Seats', 'Trim'].map(name =>
    createMesh(name, name),
  );
  new Car(new Group().add(...meshes), definition).applySelection(selection);
  expect(meshes.map(mesh => mesh.material.color.getHexString())).toEqual([
    '00007f',
    '400000',
    'ffffff',
  ]);
});

test("hides only the other grades' nodes", () => {
  const meshes = ['Body', 'Wheels.18', 'Wheels.20'].map(name =>
    createMesh(name, 'Trim'),
  );
  new Car(new Group().add(...meshes), definition).applySelection(selection);
  expect(meshes.map(mesh => mesh.visible)).toEqual([true, false, true]);
});

test('rejects a scene without geometry', () => {
  expect(() => new Car(new Group(), definition)).toThrow(
    'The GLB scene contains no geometry',
  );
});
