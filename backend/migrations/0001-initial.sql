-- Accounts

create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique, -- Null for a guest.
  "recordCount" integer not null default 0,
  "createdAt" timestamptz not null default now()
);

-- A device's row outlives its guest, so that each device gets one trial.
create table devices (
  "deviceHash" text primary key,
  "guestId" uuid unique references users on delete set null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  "userId" uuid not null references users on delete cascade,
  "refreshTokenHash" text not null unique,
  "createdAt" timestamptz not null default now()
);
create index on sessions ("userId");

create table "signInCodes" (
  id uuid primary key default gen_random_uuid(),
  email text not null,
  "codeHash" text not null,
  "attemptCount" integer not null default 0,
  "usedByDeviceHash" text,
  "sessionId" uuid references sessions on delete set null,
  "createdAt" timestamptz not null default clock_timestamp()
);
create index on "signInCodes" (email, "createdAt");

-- Credit

create table "creditEntries" (
  id uuid primary key default gen_random_uuid(),
  "userId" uuid not null references users on delete cascade,
  kind text not null,
  minutes integer not null,
  "minutesId" uuid,
  "createdAt" timestamptz not null default clock_timestamp()
);
create index on "creditEntries" ("userId");

-- A purchase's row outlives its account, so that it is credited once.
create table purchases (
  platform text not null,
  "purchaseId" text not null,
  "productId" text not null,
  "createdAt" timestamptz not null default now(),
  primary key (platform, "purchaseId")
);

-- Synchronization

create sequence "changeSequence";

-- The latest change of each record. Writers lock the owner's row in users first, so one owner's
-- sequence numbers are committed in ascending order.
create table changes (
  "ownerId" uuid not null references users on delete cascade,
  "entityName" text not null,
  "recordId" uuid not null,
  "firstSequence" bigint not null default nextval('"changeSequence"'),
  sequence bigint not null default nextval('"changeSequence"'),
  primary key ("ownerId", "entityName", "recordId"),
  check ("firstSequence" <= sequence)
);
create index on changes ("ownerId", sequence);
create index on changes ("ownerId", "entityName", sequence) include ("recordId", "firstSequence");

create table "idempotencyKeys" (
  "ownerId" uuid not null references users on delete cascade,
  key uuid not null,
  primary key ("ownerId", key)
);

create table files (
  key uuid primary key,
  "ownerId" uuid not null references users on delete cascade,
  "contentType" text not null,
  "sizeBytes" integer not null,
  sha256 text not null,
  "createdAt" timestamptz not null default now()
);
create index on files ("ownerId");

-- Records. Only a parent is a foreign key: any other reference may outlive its target, when minutes
-- have moved out of a project that is purged.

create table companies (
  "ownerId" uuid primary key references users on delete cascade,
  id uuid not null,
  name text,
  "logoKey" uuid,
  "accentColor" text,
  "footerText" text,
  "defaultCoverTitle" text,
  "approvalText" text,
  "authorLine" text,
  "paperSize" text,
  "audioRetentionDays" integer,
  "deletedAt" timestamptz
);

create table projects (
  id uuid primary key,
  "ownerId" uuid not null references users on delete cascade,
  name text not null,
  "clientName" text,
  "siteAddress" text,
  lat double precision,
  lng double precision,
  language text not null,
  glossary text,
  "standingAgenda" text,
  "objectionPeriodDays" integer,
  "firstSequenceNumbers" json not null,
  "createdAt" timestamptz not null,
  "deletedAt" timestamptz
);
create index on projects ("ownerId");

create table people (
  id uuid primary key,
  "projectId" uuid not null references projects on delete cascade,
  name text not null,
  firm text,
  role text,
  email text,
  "deletedAt" timestamptz
);
create index on people ("projectId");

create table minutes (
  id uuid primary key,
  "projectId" uuid not null references projects on delete cascade,
  type text not null,
  "typeName" text,
  "sequenceNumber" integer not null,
  title text not null,
  "heldAt" timestamptz not null,
  "timeZone" text not null,
  language text not null,
  place text,
  "coverTitle" text,
  "approvalText" text,
  "authorLine" text,
  "nextMeetingDate" date,
  "nextMeetingTime" text,
  status text not null,
  "statusReason" text,
  "missingCreditMinutes" integer,
  "processingStep" text,
  progress double precision,
  "remainingSec" integer,
  revision bigint not null,
  "deletedAt" timestamptz
);
create index on minutes ("projectId");
create index on minutes (status) where status <> 'ready';

create table attendees (
  id uuid primary key,
  "minutesId" uuid not null references minutes on delete cascade,
  "personId" uuid not null,
  presence text not null,
  "order" double precision not null,
  "deletedAt" timestamptz
);
create index on attendees ("minutesId");

create table speakers (
  id uuid primary key,
  "minutesId" uuid not null references minutes on delete cascade,
  label text not null,
  "personId" uuid,
  "deletedAt" timestamptz
);
create index on speakers ("minutesId");

create table recordings (
  id uuid primary key,
  "minutesId" uuid not null references minutes on delete cascade,
  source text not null,
  "consentConfirmedAt" timestamptz,
  "durationSec" integer not null,
  "sizeBytes" bigint not null,
  gaps json not null,
  "measuredDurationSec" double precision,
  waveform json not null,
  models json,
  "createdAt" timestamptz not null,
  "deletedAt" timestamptz
);
create index on recordings ("minutesId");
create unique index "oneLiveRecording" on recordings ("minutesId") where "deletedAt" is null;

create table markers (
  id uuid primary key,
  "minutesId" uuid not null references minutes on delete cascade,
  "offsetSec" double precision not null,
  "deletedAt" timestamptz
);
create index on markers ("minutesId");

create table "agendaItems" (
  id uuid primary key,
  "minutesId" uuid not null references minutes on delete cascade,
  "order" double precision not null,
  heading text not null,
  body text not null,
  "segmentIds" json not null,
  "deletedAt" timestamptz
);
create index on "agendaItems" ("minutesId");

create table decisions (
  id uuid primary key,
  "minutesId" uuid not null references minutes on delete cascade,
  "agendaItemId" uuid,
  "order" double precision not null,
  text text not null,
  "segmentIds" json not null,
  "deletedAt" timestamptz
);
create index on decisions ("minutesId");

create table "openItems" (
  id uuid primary key,
  "projectId" uuid not null references projects on delete cascade,
  "minutesId" uuid,
  "agendaItemId" uuid,
  "order" double precision not null,
  number text not null,
  title text not null,
  owner text,
  location text,
  "dueDate" date,
  "duePhrase" text,
  "doneAt" timestamptz,
  "segmentIds" json not null,
  "createdAt" timestamptz not null,
  "deletedAt" timestamptz
);
create index on "openItems" ("projectId");
create index on "openItems" ("minutesId");

create table "openItemEntries" (
  id uuid primary key,
  "openItemId" uuid not null references "openItems" on delete cascade,
  "minutesId" uuid,
  kind text not null,
  "previousDueDate" date,
  "dueDate" date,
  "previousOwner" text,
  note text,
  "segmentIds" json not null,
  "createdAt" timestamptz not null,
  "deletedAt" timestamptz
);
create index on "openItemEntries" ("openItemId");
create index on "openItemEntries" ("minutesId");

create table suggestions (
  id uuid primary key,
  "minutesId" uuid not null references minutes on delete cascade,
  kind text not null,
  state text not null,
  "agendaItemId" uuid,
  "order" double precision not null,
  text text not null,
  owner text,
  "dueDate" date,
  "duePhrase" text,
  "openItemId" uuid,
  change text,
  "segmentIds" json not null,
  "deletedAt" timestamptz
);
create index on suggestions ("minutesId");

create table attachments (
  id uuid primary key,
  "projectId" uuid not null references projects on delete cascade,
  "minutesId" uuid,
  "agendaItemId" uuid,
  "openItemId" uuid,
  kind text not null,
  "storageKey" uuid not null,
  "displayKey" uuid not null,
  width integer not null,
  height integer not null,
  caption text,
  annotations json not null,
  "offsetSec" double precision,
  "createdAt" timestamptz not null,
  "deletedAt" timestamptz
);
create index on attachments ("projectId");
create index on attachments ("minutesId");

create table "sectionValues" (
  id uuid primary key,
  "minutesId" uuid not null references minutes on delete cascade,
  "sectionKey" text not null,
  "rowKey" text not null,
  "fieldKey" text not null,
  "order" double precision not null,
  value text not null,
  "isProposed" boolean not null,
  "segmentIds" json not null,
  "deletedAt" timestamptz
);
create index on "sectionValues" ("minutesId");

create table signatures (
  id uuid primary key,
  "minutesId" uuid not null references minutes on delete cascade,
  name text not null,
  capacity text,
  "pathData" text,
  "contentSha256" text not null,
  "signedAt" timestamptz not null,
  "deletedAt" timestamptz
);
create index on signatures ("minutesId");

create table "sentVersions" (
  id uuid primary key,
  "minutesId" uuid not null references minutes on delete cascade,
  kind text not null,
  revision bigint not null,
  "contentSha256" text not null,
  "pdfKey" uuid not null references files deferrable initially deferred,
  "pdfSha256" text not null,
  "fileName" text not null,
  "sentTo" json not null,
  subject text,
  message text,
  "calendarEvent" text,
  snapshot json not null,
  "sentAt" timestamptz not null,
  "receivedAt" timestamptz not null,
  "deletedAt" timestamptz
);
create index on "sentVersions" ("minutesId");
create index on "sentVersions" ("pdfKey");

-- Only the purge of a project or an account, which sets chalkline.is_purging, deletes a version.
create function "refuseVersionChange"() returns trigger language plpgsql as $$
begin
  if tg_op = 'DELETE' and current_setting('chalkline.is_purging', true) = 'true' then
    return old;
  end if;
  raise exception 'sentVersions is immutable: % is not allowed', tg_op
    using errcode = 'restrict_violation';
end;
$$;
create trigger "refuseRowChange" before update or delete on "sentVersions"
  for each row execute function "refuseVersionChange"();
create trigger "refuseTruncate" before truncate on "sentVersions"
  for each statement execute function "refuseVersionChange"();

create table deliveries (
  id uuid primary key,
  "sentVersionId" uuid not null references "sentVersions" on delete cascade,
  recipient text not null,
  "isSenderCopy" boolean not null,
  state text not null,
  "serverReply" text,
  "attemptedAt" timestamptz,
  "attemptCount" integer not null default 0,
  "nextAttemptAt" timestamptz not null default now(),
  "deletedAt" timestamptz
);
create index on deliveries ("sentVersionId");
create index on deliveries ("nextAttemptAt") where state = 'waiting';

create table objections (
  id uuid primary key,
  "minutesId" uuid not null references minutes on delete cascade,
  "sentVersionId" uuid not null,
  "reportedInMinutesId" uuid,
  "raisedBy" text not null,
  "raisedOn" date not null,
  point text not null,
  text text not null,
  outcome text,
  "deletedAt" timestamptz
);
create index on objections ("minutesId");

create table conflicts (
  id uuid primary key,
  "ownerId" uuid not null references users on delete cascade,
  "projectId" uuid references projects on delete cascade,
  "minutesId" uuid,
  "entityName" text not null,
  "recordId" uuid not null,
  "fieldName" text not null,
  text text not null,
  "createdAt" timestamptz not null,
  "deletedAt" timestamptz
);
create index on conflicts ("ownerId");
create index on conflicts ("projectId");

create table "transcriptSegments" (
  id uuid primary key,
  "minutesId" uuid not null references minutes on delete cascade,
  "speakerLabel" text not null,
  "startSec" double precision not null,
  "endSec" double precision not null,
  text text not null,
  "recognizedText" text not null,
  "isUnderstood" boolean not null,
  "deletedAt" timestamptz
);
create index on "transcriptSegments" ("minutesId");

-- Audio and its processing. These tables name the recording and not its owner, who can change.

create table chunks (
  "recordingId" uuid not null references recordings on delete cascade,
  "offset" bigint not null,
  "partIndex" integer not null,
  "sizeBytes" integer not null,
  "objectKey" text not null,
  primary key ("recordingId", "offset")
);

-- The primary key allows one standing charge for each recording. A refund deletes the row.
create table charges (
  "recordingId" uuid primary key references recordings on delete cascade,
  minutes integer not null
);

create table transcriptions (
  "recordingId" uuid primary key references recordings on delete cascade,
  "uploadedBytes" bigint not null default 0,
  "isUploadComplete" boolean not null default false,
  "checkpointLanguage" text,
  "processedSec" double precision not null default 0,
  "attemptCount" integer not null default 0,
  -- The worker that holds the lease renews it. No other may start before leaseExpiresAt.
  "leaseId" uuid,
  "leaseExpiresAt" timestamptz not null default now(),
  "draftLanguage" text,
  "draftedAt" timestamptz,
  "playbackKey" text,
  "playbackBytes" bigint
);

create table checkpoints (
  id bigint generated always as identity primary key,
  "recordingId" uuid not null references transcriptions on delete cascade,
  value json not null
);
create index on checkpoints ("recordingId");

-- Records that a draft produced and the user has not touched, which a new draft replaces.
create table "generatedRecords" (
  "recordId" uuid primary key,
  "recordingId" uuid not null references transcriptions on delete cascade,
  "entityName" text not null,
  -- For an existing record that the draft added to: the values that its fields had before.
  "originalFields" json
);
create index on "generatedRecords" ("recordingId");

-- The languages that workers have a model for. An API process may run on a machine without models.
create table "workerLanguages" (
  language text primary key,
  "reportedAt" timestamptz not null default now()
);
