module.exports = {
  up: (queryInterface) =>
    queryInterface.sequelize.query(`
      CREATE TABLE notifications (
        id uuid PRIMARY KEY,
        recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        actor_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        review_id uuid NOT NULL REFERENCES reviews ON DELETE CASCADE,
        read boolean NOT NULL DEFAULT false,
        pushed_at timestamptz(3),
        created_at timestamptz(3) NOT NULL,
        UNIQUE (actor_id, review_id)
      );
      CREATE INDEX notifications_by_recipient
        ON notifications (recipient_id, created_at DESC, id DESC);
      CREATE INDEX notifications_unread ON notifications (recipient_id, actor_id) WHERE NOT read;
      CREATE INDEX notifications_by_review ON notifications (review_id);

      CREATE TABLE push_messages (
        id uuid PRIMARY KEY,
        recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        actor_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        manga_id uuid NOT NULL,
        title text NOT NULL,
        body text NOT NULL,
        created_at timestamptz(3) NOT NULL
      );
      CREATE INDEX push_messages_by_recipient ON push_messages (recipient_id, created_at);
      CREATE INDEX push_messages_by_actor ON push_messages (actor_id);
      CREATE INDEX push_messages_by_time ON push_messages (created_at);
    `),

  down: (queryInterface) =>
    queryInterface.sequelize.query('DROP TABLE push_messages, notifications'),
};
