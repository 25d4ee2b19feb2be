import type { Services } from '../../src/services/services';
import type { Phone } from './Phone';

type ReadMethod = keyof (Services['groups'] & Services['inbox'] & Services['discover']);

/** Until the next restart, later calls of the service methods `names` never answer, or fail. */
export async function interruptReads(
  phone: Phone,
  outcome: 'pending' | 'failed',
  names: ReadMethod[],
): Promise<void> {
  await phone.page.evaluate(
    options => {
      const { groups, inbox, discover } = window.halqa.services;
      const error = new Error('interruptReads replaced this method.');
      for (const name of options.names) {
        const service = [groups, inbox, discover].find(candidate => name in candidate) ?? {};
        Reflect.set(service, name, (...parameters: { error?: (error: Error) => void }[]) => {
          const isFailed = options.outcome === 'failed';
          if (!name.startsWith('watch'))
            return isFailed ? Promise.reject(error) : new Promise(() => {});
          if (isFailed) parameters.at(-1)?.error?.(error);
          return () => {};
        });
      }
    },
    { outcome, names },
  );
}
