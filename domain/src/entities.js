import { agendaItem } from './entities/agendaItem.js';
import { attachment } from './entities/attachment.js';
import { attendee } from './entities/attendee.js';
import { company } from './entities/company.js';
import { conflict } from './entities/conflict.js';
import { decision } from './entities/decision.js';
import { delivery } from './entities/delivery.js';
import { marker } from './entities/marker.js';
import { minutes } from './entities/minutes.js';
import { objection } from './entities/objection.js';
import { openItem } from './entities/openItem.js';
import { openItemEntry } from './entities/openItemEntry.js';
import { person } from './entities/person.js';
import { project } from './entities/project.js';
import { recording } from './entities/recording.js';
import { sectionValue } from './entities/sectionValue.js';
import { sentVersion } from './entities/sentVersion.js';
import { signature } from './entities/signature.js';
import { speaker } from './entities/speaker.js';
import { suggestion } from './entities/suggestion.js';
import { transcriptSegment } from './entities/transcriptSegment.js';

/**
 * Every synchronized record type, each after those that it references.
 * Devices write `fields`; only the server writes `serverFields`. Every record also has `id` and the
 * tombstone `deletedAt`. `operations` lists the generic routes under `path`.
 */
export const ENTITIES = {
  company,
  project,
  person,
  minutes,
  attendee,
  speaker,
  recording,
  marker,
  agendaItem,
  decision,
  openItem,
  openItemEntry,
  suggestion,
  attachment,
  sectionValue,
  signature,
  sentVersion,
  delivery,
  objection,
  conflict,
  transcriptSegment,
};

export function getAllFields(entity) {
  return { ...entity.fields, ...entity.serverFields };
}
