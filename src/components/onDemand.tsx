import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { bestEffort, logFailure } from '../log/log';
import { Button } from './Button';
import { EmptyState, Pending } from './states';

function MissingCode({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="alert-circle" title={t('recovery.titles.missingCode')} text={t('recovery.messages.missingCode')}>
      <Button label={t('actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export interface OnDemand<Module> {
  /** Loads it ahead of use, so that it is there at once, and offline. It never rejects. */
  preload(): Promise<unknown>;
  component<Props extends object>(pick: (module: Module) => ComponentType<Props>): ComponentType<Props>;
}

/** Keeps code out of the launch. Unlike React.lazy it never suspends, which would hold a screen back for 300 ms. */
export function onDemand<Module>(importModule: () => Promise<Module>): OnDemand<Module> {
  let loaded: Module | undefined;
  const load = async (): Promise<Module> => (loaded ??= await importModule());

  return {
    preload: () => bestEffort('load code', load),
    component: (pick) =>
      function OnDemandComponent(props): ReactElement {
        const [state, setState] = useState(() => ({ Inner: loaded && pick(loaded), failed: false }));
        const { Inner, failed } = state;
        useEffect(() => {
          if (Inner || failed) return;
          load().then(
            (module) => setState({ Inner: pick(module), failed: false }),
            (error: unknown) => {
              logFailure('load code', error);
              setState({ Inner: undefined, failed: true });
            },
          );
        }, [Inner, failed]);

        if (Inner) return <Inner {...props} />;
        return failed ? <MissingCode onRetry={() => setState({ Inner, failed: false })} /> : <Pending />;
      },
  };
}
