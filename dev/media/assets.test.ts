// Checks the committed output, so that a partial regeneration cannot go unnoticed.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const ASSET_DIRECTORY = path.join(__dirname, 'assets');
const GLB_JSON_LENGTH_OFFSET = 12;
const GLB_JSON_OFFSET = 20;

interface ModelData {
  paintMaterialNames: string[];
  upholsteryMaterialNames: string[];
  gradeNodeNames: Record<string, string[]>;
  bodyColours: Record<string, unknown>;
  interiorColours: Record<string, unknown>;
}

test('all assets together take at most 25 MB', () => {
  const byteCount = readdirSync(ASSET_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  })
    .map(name => statSync(path.join(ASSET_DIRECTORY, name)))
    .filter(entry => entry.isFile())
    .reduce((sum, file) => sum + file.size, 0);

  expect(byteCount).toBeLessThanOrEqual(25_000_000);
});

describe.each(['nagi', 'minamo', 'takane'])('%s', slug => {
  const directory = path.join(ASSET_DIRECTORY, 'models', slug);
  const model: ModelData = JSON.parse(
    readFileSync(path.join(directory, 'model.json'), 'utf8'),
  );
  const glb = readFileSync(path.join(directory, 'car.glb'));

  function listGlbNames(property: 'materials' | 'nodes') {
    const jsonEnd = GLB_JSON_OFFSET + glb.readUInt32LE(GLB_JSON_LENGTH_OFFSET);
    const gltf = JSON.parse(glb.toString('utf8', GLB_JSON_OFFSET, jsonEnd));
    return gltf[property].map((item: { name?: string }) => item.name);
  }

  function listImageNames(subdirectory: string) {
    return readdirSync(path.join(directory, subdirectory)).sort();
  }

  test('the GLB takes at most 1 MB', () => {
    expect(glb.length).toBeLessThanOrEqual(1_000_000);
  });

  test('the GLB has the materials that model.json names', () => {
    expect(listGlbNames('materials')).toEqual(
      expect.arrayContaining([
        ...model.paintMaterialNames,
        ...model.upholsteryMaterialNames,
      ]),
    );
  });

  test.each(Object.keys(model.gradeNodeNames))(
    'the GLB has the node of grade %s',
    grade => {
      expect(model.gradeNodeNames[grade]).toEqual([`grade_${grade}`]);
      expect(listGlbNames('nodes')).toContain(`grade_${grade}`);
    },
  );

  test('each grade and body colour has three exterior images', () => {
    const expectedNames = Object.keys(model.gradeNodeNames).flatMap(grade =>
      Object.keys(model.bodyColours).flatMap(colour =>
        ['front', 'side', 'rear'].map(
          view => `${grade}-${colour}-${view}.webp`,
        ),
      ),
    );

    expect(listImageNames('exterior')).toEqual(expectedNames.sort());
  });

  test('no two exterior images are the same', () => {
    const contents = listImageNames('exterior').map(name =>
      readFileSync(path.join(directory, 'exterior', name), 'base64'),
    );

    expect(new Set(contents).size).toBe(contents.length);
  });

  test('each interior colour has two interior images', () => {
    const expectedNames = Object.keys(model.interiorColours).flatMap(colour => [
      `${colour}-driver.webp`,
      `${colour}-seats.webp`,
    ]);

    expect(listImageNames('interior')).toEqual(expectedNames.sort());
  });
});
