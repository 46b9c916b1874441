// Appends to one file. Sync access handles exist only in workers and persist each write immediately.
let handle;

async function handleRequest({ file, bytes }) {
  if (file) handle = await file.createSyncAccessHandle();
  else if (!bytes) handle.close();
  else if (handle.write(bytes, { at: handle.getSize() }) !== bytes.length)
    throw new Error('QuotaExceededError');
}

self.onmessage = ({ data, ports: [reply] }) =>
  handleRequest(data).then(
    () => reply.postMessage(null),
    (error) => reply.postMessage(String(error)),
  );
