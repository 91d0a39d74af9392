import type { Phone } from '../world/Phone';
import type { World } from '../world/World';

/** One kind of step. Among its kind, it is chosen in proportion to its weight. */
export interface Action {
  weight: number;
  run(world: World): Promise<unknown>;
}

/** Something that a user does, which says what it did. It does nothing if the phone has nothing to do it to. */
export interface Command {
  weight: number;
  run(world: World, phone: Phone): Promise<string | undefined>;
}
