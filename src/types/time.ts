/** A calendar day in the device's zone, as `YYYY-MM-DD`. Compares as text. */
export type Day = string;

/** An ISO 8601 instant in UTC. */
export type Instant = string;

/** The clock's reading, passed into rules and SQL so that neither reads it. */
export type Moment = { today: Day; now: Instant };
