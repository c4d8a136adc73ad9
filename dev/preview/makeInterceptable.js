/** `npm run screenshots` defines the interceptor, to reach the loading and error states. */
export function makeInterceptable(readData) {
  return (...args) => {
    const runRead = () => readData(...args);
    return globalThis.readInterceptor?.interceptRead(runRead) ?? runRead();
  };
}
