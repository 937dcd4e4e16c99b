CREATE TABLE "saved_stories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"episode_id" uuid,
	"note" integer NOT NULL,
	"start_sec" double precision NOT NULL,
	"title" text NOT NULL,
	"url" text,
	"source_title" text NOT NULL,
	"saved_at" timestamp with time zone NOT NULL,
	CONSTRAINT "saved_stories_episodeId_note_unique" UNIQUE("episode_id","note")
);
--> statement-breakpoint
CREATE TABLE "search_entries" (
	"episode_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"aired_at" timestamp with time zone NOT NULL,
	"start_sec" double precision NOT NULL,
	"end_sec" double precision NOT NULL,
	"title" text NOT NULL,
	"source_title" text,
	"words" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "choices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"subject" text NOT NULL,
	"opening" text,
	"source_id" uuid,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "episodes" ADD COLUMN "piece" jsonb;--> statement-breakpoint
ALTER TABLE "saved_stories" ADD CONSTRAINT "saved_stories_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_stories" ADD CONSTRAINT "saved_stories_episode_id_scripts_episode_id_fk" FOREIGN KEY ("episode_id") REFERENCES "public"."scripts"("episode_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_entries" ADD CONSTRAINT "search_entries_episode_id_scripts_episode_id_fk" FOREIGN KEY ("episode_id") REFERENCES "public"."scripts"("episode_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "choices" ADD CONSTRAINT "choices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "choices" ADD CONSTRAINT "choices_source_id_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "saved_stories_user_id_index" ON "saved_stories" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "search_entries_episode_id_index" ON "search_entries" USING btree ("episode_id");--> statement-breakpoint
CREATE INDEX "search_entries_user_id_aired_at_index" ON "search_entries" USING btree ("user_id","aired_at");--> statement-breakpoint
CREATE INDEX "search_entries_words_index" ON "search_entries" USING gin ("words") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "choices_user_id_index" ON "choices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "choices_source_id_index" ON "choices" USING btree ("source_id");--> statement-breakpoint

-- English stems, but no stop words: "WHO" and "IT" are worth finding.
CREATE TEXT SEARCH DICTIONARY every_stem (TEMPLATE = snowball, LANGUAGE = english);--> statement-breakpoint
CREATE TEXT SEARCH CONFIGURATION every_word (COPY = english);--> statement-breakpoint
ALTER TEXT SEARCH CONFIGURATION every_word ALTER MAPPING REPLACE english_stem WITH every_stem;--> statement-breakpoint

-- Drops accents, possessives and the marks inside "U.S." and "2,300", and turns other punctuation into spaces.
-- What is left reads the same in every locale, and holds nothing that the parser takes for a tag or an address.
CREATE FUNCTION plain_words(words text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT regexp_replace(
    regexp_replace(normalize(words, NFD), '[\u0300-\u036f.,]|[''\u2019]s\M', '', 'g'),
    '[!-/:-@[-`{-~\u00a0-\u00bf\u2000-\u20cf]', ' ', 'g')
$$;--> statement-breakpoint

CREATE FUNCTION search_words(words text) RETURNS tsvector LANGUAGE sql IMMUTABLE AS $$
  SELECT strip(to_tsvector('every_word', plain_words(words)))
$$;--> statement-breakpoint

CREATE FUNCTION index_script(script uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  WITH chapter AS (
    SELECT place, entry ->> 'title' AS title,
      (entry ->> 'startSec')::float8 AS start_sec, (entry ->> 'endSec')::float8 AS end_sec
    FROM scripts, jsonb_array_elements(chapters) WITH ORDINALITY AS element(entry, place)
    WHERE episode_id = script
  ), line AS (
    SELECT entry ->> 'text' AS words, (entry ->> 'note')::int + 1 AS note,
      (SELECT max(place) FROM chapter WHERE start_sec <= (entry ->> 'startSec')::float8) AS chapter
    FROM scripts, jsonb_array_elements(lines) AS entry
    WHERE episode_id = script
  ), note AS (
    -- A note belongs to the last chapter that quotes it, or else with the note before it.
    SELECT place, entry ->> 'title' AS title, entry ->> 'sourceTitle' AS source_title,
      coalesce(max((SELECT max(chapter) FROM line WHERE line.note = place)) OVER (ORDER BY place), 1) AS chapter
    FROM scripts, jsonb_array_elements(show_notes) WITH ORDINALITY AS element(entry, place)
    WHERE episode_id = script
  ), part AS (
    SELECT chapter, title || ' ' || source_title AS words FROM note
    UNION ALL
    -- A headline in the opening counts for its story, which is then found once.
    SELECT coalesce(note.chapter, line.chapter), words FROM line LEFT JOIN note ON note.place = line.note
  )
  INSERT INTO search_entries (episode_id, user_id, aired_at, start_sec, end_sec, title, source_title, words)
  SELECT id, user_id, scheduled_for, start_sec, end_sec, chapter.title,
    (SELECT source_title FROM note WHERE note.chapter = chapter.place ORDER BY note.place LIMIT 1),
    search_words(concat_ws(' ', chapter.title, (SELECT string_agg(words, ' ') FROM part WHERE part.chapter = place)))
  FROM episodes, chapter
  WHERE id = script;
END
$$;--> statement-breakpoint

CREATE FUNCTION index_new_script() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM index_script(NEW.episode_id);
  RETURN NULL;
END
$$;--> statement-breakpoint

CREATE TRIGGER index_new_script AFTER INSERT ON scripts FOR EACH ROW EXECUTE FUNCTION index_new_script();--> statement-breakpoint
SELECT count(index_script(episode_id)) FROM scripts;--> statement-breakpoint
ANALYZE search_entries;
