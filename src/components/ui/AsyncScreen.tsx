import type { ReactNode } from 'react';
import type { AsyncState } from '../../hooks/useAsyncValue';
import { Screen } from './Screen';
import { ErrorView, LoadingView } from './StateView';

interface Props<Value> {
  title: string;
  state: AsyncState<Value>;
  children: (value: Value) => ReactNode;
}

/** Renders a loading or error screen until `state` is ready. */
export function AsyncScreen<Value>({ title, state, children }: Props<Value>): ReactNode {
  if (state.status === 'ready') return children(state.value);
  return (
    <Screen title={title}>
      {state.status === 'failed' ? <ErrorView error={state.error} onRetry={state.retry} /> : <LoadingView />}
    </Screen>
  );
}
