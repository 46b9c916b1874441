import { runStorageOperation } from '../../src/utils/adapters/runStorageOperation';
import type { Appender } from '../../src/utils/ports/Files';

/** Opens an appender that sends its writes to the worker in public/appender.js. */
export async function openWorkerAppender(file: FileSystemFileHandle): Promise<Appender> {
  const worker = new Worker('/appender.js');
  const sendRequest = (message: object): Promise<void> =>
    runStorageOperation('write', () => {
      const { port1, port2 } = new MessageChannel();
      worker.postMessage(message, [port2]);
      return new Promise<void>((resolve, reject) => {
        port1.onmessage = ({ data }) => (data === null ? resolve() : reject(new Error(data)));
      }).finally(() => port1.close());
    });

  await sendRequest({ file });
  return {
    append: (bytes) => sendRequest({ bytes }),
    close: () => sendRequest({}).finally(() => worker.terminate()),
  };
}
