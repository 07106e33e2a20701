import fc from 'fast-check';
import { OperationError } from '../../../src/domain/OperationError';
import type { AppThunk } from '../../../src/store/types';
import type { TestApp } from '../support/TestApp';
import type { Model } from './Model';

export interface Command {
  run(app: TestApp, model: Model): unknown;
}

export const indexArbitrary = fc.nat(11);

/** Returns the element at `index` modulo the length, or undefined for an empty list. */
export const pickElement = <Element>(
  list: readonly Element[],
  index: number,
): Element | undefined => list[index % list.length];

/** Returns a weighted arbitrary of commands that print as `name` with their parameters. */
export function defineCommand<Parameters>(
  name: string,
  weight: number,
  shape: { [Key in keyof Parameters]: fc.Arbitrary<Parameters[Key]> },
  run: (app: TestApp, model: Model, parameters: Parameters) => unknown,
): fc.WeightedArbitrary<Command> {
  const arbitrary = fc.record(shape).map(parameters => ({
    run: (app, model) => run(app, model, parameters as Parameters),
    toString: () => `${name} ${JSON.stringify(parameters)}`,
  }));
  return { weight, arbitrary };
}

/** Like `defineCommand`, for a tap: it does nothing behind a busy sheet or the OS's prompt. */
export const defineUserCommand: typeof defineCommand = (
  name,
  weight,
  shape,
  run,
) =>
  defineCommand(name, weight, shape, (app, model, parameters) =>
    model.isBusy || app.process.isWaitingFor('photoLibrary.deleteAssets')
      ? undefined
      : run(app, model, parameters),
  );

interface OperationHandlers<Result> {
  isModal?: boolean;
  onSuccess?: (result: Awaited<Result>) => void;
  onFailure?: () => void;
}

/** Starts `thunk`, which can outlast the command. No handler runs if the process is killed first. */
export function startOperation<Result>(
  { process }: TestApp,
  model: Model,
  thunk: AppThunk<Result>,
  { isModal, onSuccess, onFailure }: OperationHandlers<Result> = {},
) {
  async function runOperation() {
    try {
      const result = await process.store.dispatch(thunk);
      if (!process.isKilled) onSuccess?.(result);
    } catch (error) {
      if (!(error instanceof OperationError)) model.errors.push(error);
      else if (!process.isKilled) onFailure?.();
    }
    if (isModal && !process.isKilled) model.isBusy = false;
  }
  if (isModal) model.isBusy = true;
  void runOperation();
}
