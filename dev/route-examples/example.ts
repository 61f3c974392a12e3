import { NEW, newId, type Collection, type Scene } from './records';

/** The parts of a call that an administrator can make with success. */
export interface Example {
  /** The path's parameters. */
  id?: string;
  kind?: string;
  query?: Record<string, string>;
  body?: object;
  file?: Uint8Array;
}

/** Sets up whatever the call needs, anew each time. */
export type MakeExample = (scene: Scene) => Example | Promise<Example>;

/** By method and path under the institution, as in `POST /journal/:id/post`. */
export type Examples = Record<string, MakeExample>;

export function onNew(collection: Collection, body?: object, changes?: object): MakeExample {
  return async (scene) => ({ id: await newId(scene, collection, changes), body });
}

export function addAndRead(collection: Collection): Examples {
  return {
    [`POST /${collection}`]: (scene) => ({ body: NEW[collection](scene) }),
    [`GET /${collection}/:id`]: onNew(collection),
  };
}

export function addReadAndEdit(collection: Collection): Examples {
  return {
    ...addAndRead(collection),
    [`PATCH /${collection}/:id`]: (scene) =>
      onNew(collection, { ...NEW[collection](scene), version: 1 })(scene),
  };
}
