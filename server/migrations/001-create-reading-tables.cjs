// PostgreSQL runs the statements of one query in one transaction.
// Timestamps have millisecond precision, so that a cursor survives the round trip through JSON.
module.exports = {
  up: (queryInterface) =>
    queryInterface.sequelize.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY,
        token_hash text NOT NULL UNIQUE,
        recovery_code_hash text UNIQUE,
        nickname text NOT NULL DEFAULT '' CHECK (char_length(nickname) <= 20),
        role text NOT NULL DEFAULT 'reader' CHECK (role IN ('reader', 'operator')),
        banned boolean NOT NULL DEFAULT false,
        push_token text,
        notify_likes boolean NOT NULL DEFAULT true,
        created_at timestamptz(3) NOT NULL
      );

      CREATE TABLE manga (
        id uuid PRIMARY KEY,
        title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 300),
        title_lower text NOT NULL,
        author text NOT NULL CHECK (char_length(author) <= 300),
        author_lower text NOT NULL,
        keywords text[] NOT NULL DEFAULT '{}',
        cover_url text,
        reader_count integer NOT NULL DEFAULT 0 CHECK (reader_count >= 0),
        created_at timestamptz(3) NOT NULL
      );
      -- A normalized title and author can exceed the 2,704 bytes of a B-tree entry.
      CREATE UNIQUE INDEX manga_identity ON manga (md5(title_lower), md5(author_lower));
      CREATE INDEX manga_by_popularity ON manga (reader_count DESC, char_length(title), id);

      CREATE TABLE read_entries (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        manga_id uuid NOT NULL REFERENCES manga,
        source text NOT NULL CHECK (source IN ('read_it', 'added')),
        created_at timestamptz(3) NOT NULL,
        updated_at timestamptz(3) NOT NULL,
        PRIMARY KEY (user_id, manga_id)
      );
      CREATE INDEX read_entries_by_user ON read_entries (user_id, updated_at DESC, manga_id DESC);
      CREATE INDEX read_entries_by_manga ON read_entries (manga_id);

      -- Free space in each page lets a like or a rename update a row without updating its indexes.
      CREATE TABLE reviews (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        manga_id uuid NOT NULL REFERENCES manga ON DELETE CASCADE,
        author_nickname text NOT NULL,
        text text CHECK (char_length(text) BETWEEN 1 AND 1000),
        -- Moderation search scans this copy; ILIKE spends most of its time lowercasing each row.
        search_text text GENERATED ALWAYS AS (lower(author_nickname || chr(10) || text)) STORED,
        like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
        deleted boolean NOT NULL DEFAULT false,
        removed_text_hash text,
        created_at timestamptz(3) NOT NULL,
        edited_at timestamptz(3),
        CHECK (deleted = (text IS NULL))
      ) WITH (fillfactor = 90);
      CREATE UNIQUE INDEX reviews_one_per_title ON reviews (user_id, manga_id) WHERE NOT deleted;
      CREATE INDEX reviews_by_time ON reviews (created_at DESC, id DESC) WHERE NOT deleted;
      CREATE INDEX reviews_by_manga ON reviews (manga_id, created_at DESC, id DESC)
        INCLUDE (user_id) WHERE NOT deleted;
      CREATE INDEX reviews_user_id ON reviews (user_id);
      CREATE INDEX reviews_manga_id ON reviews (manga_id);

      CREATE TABLE likes (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        review_id uuid NOT NULL REFERENCES reviews ON DELETE CASCADE,
        created_at timestamptz(3) NOT NULL,
        PRIMARY KEY (user_id, review_id)
      );
      CREATE INDEX likes_by_review ON likes (review_id);
    `),

  down: (queryInterface) =>
    queryInterface.sequelize.query('DROP TABLE likes, reviews, read_entries, manga, users'),
};
