// COLLATE "C" compares bytes, so prefix scans use the index and no result depends on the locale.
module.exports = {
  up: (queryInterface) =>
    queryInterface.sequelize.query(`
      CREATE TABLE search_terms (
        manga_id uuid NOT NULL REFERENCES manga ON DELETE CASCADE,
        position smallint NOT NULL,
        term text COLLATE "C" NOT NULL,
        search_text text COLLATE "C" NOT NULL,
        grams text[] COLLATE "C" NOT NULL,
        PRIMARY KEY (manga_id, position) INCLUDE (term)
      );
      CREATE INDEX search_terms_by_prefix ON search_terms (term) INCLUDE (manga_id, position);
      CREATE INDEX search_terms_by_suffix ON search_terms (reverse(term));
      CREATE INDEX search_terms_by_gram ON search_terms USING gin (grams);

      CREATE TABLE title_requests (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 200),
        title_lower text NOT NULL,
        author text CHECK (char_length(author) <= 100),
        note text CHECK (char_length(note) <= 500),
        status text NOT NULL DEFAULT 'pending'
          CHECK (status IN ('pending', 'approved', 'rejected')),
        manga_id uuid REFERENCES manga ON DELETE SET NULL,
        created_at timestamptz(3) NOT NULL,
        decided_at timestamptz(3)
      );
      CREATE UNIQUE INDEX title_requests_one_pending ON title_requests (title_lower)
        WHERE status = 'pending';
      CREATE INDEX title_requests_pending ON title_requests (created_at DESC, id DESC)
        WHERE status = 'pending';
      CREATE INDEX title_requests_by_user ON title_requests (user_id, created_at DESC, id DESC);
    `),

  down: (queryInterface) =>
    queryInterface.sequelize.query('DROP TABLE title_requests, search_terms'),
};
