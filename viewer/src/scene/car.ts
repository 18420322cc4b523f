import {
  Group,
  MeshPhysicalMaterial,
  MeshStandardMaterial,
  Vector3,
  type Object3D,
} from 'three';
import type { ModelDefinition, Point, Selection } from '../protocol';
import { getAlbedo, getPaintValues } from './finishes';
import { listLitMaterials, listMeshes, measureBounds } from './traversal';

// Metres. A model outside this range is assumed to use another unit.
const MIN_LENGTH = 2;
const MAX_LENGTH = 8;
const DEFAULT_LENGTH = 4.5;

/** GLTFLoader rewrites `name`, and keeps the file's spelling in `userData`. */
function getNodeName(node: Object3D): string | undefined {
  return node.userData.name as string | undefined;
}

/** Turns the front to +x, converts to metres and centres on the ground. */
function normalizeTransform(root: Object3D): void {
  const size = measureBounds(root).getSize(new Vector3());
  const length = Math.max(size.x, size.z);
  if (length === 0) {
    throw new Error('The GLB scene contains no geometry');
  }
  if (size.z > size.x) {
    root.rotation.y = Math.PI / 2;
  }
  if (length < MIN_LENGTH || length > MAX_LENGTH) {
    root.scale.setScalar(DEFAULT_LENGTH / length);
  }
  const bounds = measureBounds(root);
  const centre = bounds.getCenter(new Vector3());
  root.position.set(-centre.x, -bounds.min.y, -centre.z);
  root.updateMatrixWorld();
}

function addClearcoat(source: MeshStandardMaterial): MeshPhysicalMaterial {
  const material = new MeshPhysicalMaterial();
  const { defines } = material;
  MeshStandardMaterial.prototype.copy.call(material, source);
  material.setValues({ clearcoat: 1, clearcoatRoughness: 0.02 });
  material.defines = defines;
  return material;
}

/** A loaded GLB, with the catalogue's names resolved to materials and nodes. */
export class Car {
  /** Stands on y = 0, centred on the origin, with its front towards +x. */
  readonly root = new Group();
  /** Length, height and width in metres. */
  readonly size: Vector3;
  private readonly paints: MeshStandardMaterial[];
  private readonly upholsteries: MeshStandardMaterial[];
  private readonly namedNodes: [name: string, node: Object3D][] = [];

  constructor(
    gltfScene: Object3D,
    readonly definition: ModelDefinition,
  ) {
    normalizeTransform(this.root.add(gltfScene));
    this.size = measureBounds(this.root).getSize(new Vector3());
    gltfScene.traverse(node => {
      const name = getNodeName(node);
      if (name) {
        this.namedNodes.push([name, node]);
      }
    });

    this.paints = this.findMaterials(definition.paintMaterialNames).map(
      source => this.replaceMaterial(source, addClearcoat(source)),
    );
    this.upholsteries = this.findMaterials(
      definition.upholsteryMaterialNames,
    ).map(source => this.replaceMaterial(source, source.clone()));
    for (const material of this.upholsteries) {
      material.userData.hasGrain = true;
    }
  }

  /** Changes only uniforms and visibility, so it shows on the next frame. */
  applySelection(selection: Selection): void {
    const { bodyColour, interiorColour, gradeNodeNames } = selection;
    const paintValues = getPaintValues(bodyColour.hex, bodyColour.finish);
    for (const material of this.paints) {
      material.setValues(paintValues);
    }
    for (const material of this.upholsteries) {
      material.color.copy(getAlbedo(interiorColour.hex));
    }
    for (const [name, node] of this.namedNodes) {
      node.visible =
        gradeNodeNames.includes(name) ||
        !this.definition.optionalNodeNames.includes(name);
    }
  }

  /** Converts a point from the GLB's coordinates to the studio's. */
  convertPoint(point: Point): Vector3 {
    return this.root.localToWorld(new Vector3(...point));
  }

  listMaterialNames(): string[] {
    const names = listLitMaterials(this.root).map(material => material.name);
    return [...new Set(names)].filter(Boolean).sort();
  }

  listNodeNames(): string[] {
    return [...new Set(this.namedNodes.map(([name]) => name))].sort();
  }

  private findMaterials(names: string[]): MeshStandardMaterial[] {
    return listLitMaterials(this.root).filter(material =>
      names.includes(material.name),
    );
  }

  /** The sources stay unchanged, so another definition can use the same GLB. */
  private replaceMaterial(
    source: MeshStandardMaterial,
    replacement: MeshStandardMaterial,
  ): MeshStandardMaterial {
    for (const mesh of listMeshes(this.root)) {
      if (mesh.material === source) {
        mesh.material = replacement;
      }
    }
    return replacement;
  }
}
