// rate-limiter-flexible defines the columns of rate_limits. The table is unlogged because a
// database crash may reset the counters without harm.
module.exports = {
  up: (queryInterface) =>
    queryInterface.sequelize.query(`
      CREATE TABLE blocks (
        id uuid PRIMARY KEY,
        blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        nickname text NOT NULL,
        created_at timestamptz(3) NOT NULL,
        UNIQUE (blocker_id, blocked_id),
        CHECK (blocker_id <> blocked_id)
      );
      CREATE INDEX blocks_by_blocked_user ON blocks (blocked_id);

      CREATE TABLE reports (
        review_id uuid NOT NULL REFERENCES reviews ON DELETE CASCADE,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        reason text NOT NULL CHECK (reason IN ('spoiler', 'nickname', 'abuse', 'spam')),
        created_at timestamptz(3) NOT NULL,
        PRIMARY KEY (review_id, user_id)
      );
      CREATE INDEX reports_by_user ON reports (user_id);

      CREATE UNLOGGED TABLE rate_limits (
        key varchar(255) PRIMARY KEY,
        points integer NOT NULL DEFAULT 0,
        expire bigint
      );
    `),

  down: (queryInterface) =>
    queryInterface.sequelize.query('DROP TABLE rate_limits, reports, blocks'),
};
