import pg from 'pg';

/**
 * Closes a connection that leaves a query without a response, as one does after a failover.
 * pg's own `query_timeout` would return that connection to the pool, still blocked by the query.
 */
class TimeoutClient extends pg.Client {
  #timeoutSec;
  #timer;

  constructor(options) {
    super(options);
    this.#timeoutSec = options.queryTimeoutSec;
    this.on('drain', () => clearTimeout(this.#timer));
  }

  query(...queryArguments) {
    clearTimeout(this.#timer);
    this.#timer = setTimeout(() => this.#closeConnection(), this.#timeoutSec * 1000).unref();
    return super.query(...queryArguments);
  }

  #closeConnection() {
    const error = new Error(`a query exceeded DATABASE_TIMEOUT_SEC (${this.#timeoutSec})`);
    this.connection.stream.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
  }
}

/** Takes the options of `pg.Pool`, and an optional `queryTimeoutSec`. */
export class ConnectionPool extends pg.Pool {
  constructor(options) {
    super({ ...options, Client: options.queryTimeoutSec ? TimeoutClient : pg.Client });
  }

  /**
   * Ignores a second release, at which pg would throw and so end the process. graphile-worker
   * releases its listener twice if the connection fails while the runner stops.
   */
  connect(callback) {
    if (!callback) return super.connect();
    return super.connect((connectError, client, releaseClient) => {
      let isReleased = false;
      callback(connectError, client, (error) => {
        if (client && !isReleased) releaseClient(error);
        isReleased = true;
      });
    });
  }
}
