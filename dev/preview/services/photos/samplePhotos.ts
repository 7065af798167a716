import { del, get, set } from 'idb-keyval';
import { createSamplePhotoSvg } from '../../../artwork/createSamplePhotoSvg';
import { openAppDatabase } from '../persistence';

export type SampleScene = Parameters<typeof createSamplePhotoSvg>[0];

const SCENES_KEY = 'scenes';
const database = openAppDatabase('samplePhotos');
let scenes: Promise<Map<string, SampleScene>> | undefined;

export function createSceneUrl(scene: SampleScene): string {
  return `data:image/svg+xml,${encodeURIComponent(createSamplePhotoSvg(scene))}`;
}

/** The sample library's photos by id. Each is drawn when it is first shown, so loading is quick. */
export function getSampleScenes(): Promise<Map<string, SampleScene>> {
  scenes ??= get<Map<string, SampleScene>>(SCENES_KEY, database).then(value => value ?? new Map());
  return scenes;
}

export function saveSampleScenes(sceneByPhotoId: Map<string, SampleScene>): Promise<void> {
  scenes = Promise.resolve(sceneByPhotoId);
  return sceneByPhotoId.size > 0
    ? set(SCENES_KEY, sceneByPhotoId, database)
    : del(SCENES_KEY, database);
}
