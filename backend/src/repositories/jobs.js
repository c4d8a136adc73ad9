import { sql } from 'kysely';
import { getDatabaseTime } from '../core/database.js';

/**
 * Enqueues a job as part of the transaction `database`. A waiting job with the same task and
 * payload is reused, and keeps its start time. A lower `priority` runs first.
 */
export async function enqueueJob(database, taskName, payload, { priority = 0, delaySec = 0 } = {}) {
  await sql`
    select graphile_worker.add_job(
      ${taskName},
      ${JSON.stringify(payload)},
      run_at => ${getDatabaseTime(delaySec)},
      priority => ${priority},
      job_key => ${[taskName, ...Object.values(payload)].join(':')},
      job_key_mode => 'preserve_run_at'
    )
  `.execute(database);
}

/** Deletes the jobs that have no attempt left, such as those that a killed worker held. */
export async function deleteExhaustedJobs(database) {
  await sql`
    select graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where attempts >= max_attempts)
    )
  `.execute(database);
}

/** Unlocks the jobs of each worker that has held a job of `taskNames` for `minLockSec`. */
export async function unlockStaleJobs(database, taskNames, minLockSec) {
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs
    where task_identifier = any(${taskNames}) and locked_at < ${getDatabaseTime(-minLockSec)}
    having count(*) > 0
  `.execute(database);
}
